import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from './AppButton.js';
import RowGroup from './RowGroup.js';

/** A RowGroup for a list that keeps growing. `items` come newest first. */
const PagedRows = ({ items, renderItem, pageSize = 10 }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(pageSize);

  return (
    <RowGroup>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <AppButton
          compact
          variant="text"
          label={t('common.showEarlier')}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </RowGroup>
  );
};

export default PagedRows;
