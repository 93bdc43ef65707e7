import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../context/FormatContext.js';
import ListRow from '../../ListRow.js';

const NextCheckRow = ({ check }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const dates = { from: format.date(check.from), to: format.date(check.to) };

  return (
    <ListRow
      icon="event"
      tone={check.status === 'open' ? 'teal' : 'neutral'}
      title={check.title}
      detail={t(`pregnancy.checks.${check.status}`, dates)}
      onPress={() => navigation.navigate('Pregnancy', { view: 'checks' })}
    />
  );
};

export default NextCheckRow;
