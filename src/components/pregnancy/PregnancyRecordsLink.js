import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { pregnancyKinds } from '../../../rules/records/kinds/pregnancy.js';
import { useStoreValue } from '../../context/useRecords.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';

const hasPregnancyRecords = (store, childId) =>
  pregnancyKinds.some(({ name }) => store.list({ kind: name, childId }).length > 0);

const PregnancyRecordsLink = ({ child, detail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRecords = useStoreValue((store) => hasPregnancyRecords(store, child.id));

  if (!hasRecords) return null;

  return (
    <RowGroup>
      <ListRow
        icon="assignment"
        tone="teal"
        title={t('pregnancy.past.title')}
        detail={detail}
        onPress={() => navigation.navigate('PregnancyRecords', { childId: child.id })}
      />
    </RowGroup>
  );
};

export default PregnancyRecordsLink;
