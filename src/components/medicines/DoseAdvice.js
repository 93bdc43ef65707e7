import { useTranslation } from 'react-i18next';

import AppText from '../AppText.js';

const DoseAdvice = () => {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" tone="muted" centred>
      {t('medicines.advice')}
    </AppText>
  );
};

export default DoseAdvice;
