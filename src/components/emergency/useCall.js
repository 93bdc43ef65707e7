import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useServices } from '../../context/ServicesContext.js';

export const useCall = (number) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const { toast } = useFeedback();

  // iOS also reports a failure when its own prompt is cancelled.
  return () => links.call(number).catch(() => toast(t('emergency.notCalled', { number })));
};
