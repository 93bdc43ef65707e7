import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import { useChildren } from '../../context/ChildContext.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import PregnancyRecordsLink from './PregnancyRecordsLink.js';

const PastPregnancyLinks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { children, archivedChildren } = useChildren();

  return (
    <>
      {children.filter(isBorn).map((child) => (
        <PregnancyRecordsLink
          key={child.id}
          child={child}
          detail={t('pregnancy.past.detail', { name: child.name })}
        />
      ))}
      {archivedChildren.length > 0 && (
        <RowGroup>
          <ListRow
            icon="inventory-2"
            tone="neutral"
            title={t('archive.list')}
            onPress={() => navigation.navigate('ArchivedChildren')}
          />
        </RowGroup>
      )}
    </>
  );
};

export default PastPregnancyLinks;
