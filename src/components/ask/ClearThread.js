import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useHandler } from '../../context/useAction.js';
import AppButton from '../AppButton.js';

const ClearThread = ({ onClear }) => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();

  const handleClear = useHandler(async () => {
    const isConfirmed = await confirm({
      title: t('ask.clear.title'),
      message: t('ask.clear.message'),
      confirmLabel: t('ask.clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await onClear();
  });

  return (
    <AppButton
      compact
      variant="text"
      tone="neutral"
      icon="delete-outline"
      label={t('ask.clear.action')}
      onPress={handleClear}
    />
  );
};

export default ClearThread;
