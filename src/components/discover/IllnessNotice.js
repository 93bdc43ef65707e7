import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../Notice.js';

const IllnessNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      icon="medical-services"
      tone="amber"
      title={t('discover.leaps.illnessTitle')}
      text={t('discover.leaps.illness')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
};

export default IllnessNotice;
