import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../ListRow.js';

const BirthRow = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="child-care"
      title={t('birth.title')}
      detail={t('birth.invitation')}
      onPress={() => navigation.navigate('BabyIsHere', { childId: child.id })}
    />
  );
};

export default BirthRow;
