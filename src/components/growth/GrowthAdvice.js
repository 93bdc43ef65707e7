import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../Notice.js';

/** Leads to the family's own numbers, where the midwife's is. */
const GrowthAdvice = ({ child, advice }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      tone="amber"
      icon="support-agent"
      title={t(`growth.advice.${advice}.title`)}
      text={t(`growth.advice.${advice}.text`, { name: child.name })}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
};

export default GrowthAdvice;
