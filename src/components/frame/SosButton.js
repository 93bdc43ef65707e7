import { useTranslation } from 'react-i18next';

import RoundButton from '../RoundButton.js';

/** How the way to Emergency looks, with or without a navigator. */
const SosButton = (buttonProps) => {
  const { t } = useTranslation();

  return <RoundButton icon="sos" tone="danger" label={t('emergency.title')} {...buttonProps} />;
};

export default SosButton;
