import { useTranslation } from 'react-i18next';

import AppText from '../AppText.js';
import OrientationNote from '../OrientationNote.js';

const EvidenceNote = () => {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="caption" tone="muted" centred>
        {t('discover.leaps.evidence')}
      </AppText>
      <OrientationNote />
    </>
  );
};

export default EvidenceNote;
