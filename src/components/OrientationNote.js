import { useTranslation } from 'react-i18next';

import AppText from './AppText.js';

/** The not-a-medical-device note that goes with every prediction, reference value and answer. */
const OrientationNote = ({ centred = true }) => {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" tone="muted" centred={centred}>
      {t('common.orientationOnly')}
    </AppText>
  );
};

export default OrientationNote;
