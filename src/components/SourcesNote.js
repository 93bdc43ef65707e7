import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from './AppButton.js';
import OrientationNote from './OrientationNote.js';
import SourceList from './SourceList.js';

/** The foot of a page of health content: its sources, folded away, and the orientation note. */
const SourcesNote = ({ sources }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {isOpen ? (
        <SourceList sources={sources} />
      ) : (
        <AppButton
          compact
          variant="raised"
          tone="neutral"
          label={t('common.sources')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <OrientationNote />
    </>
  );
};

export default SourcesNote;
