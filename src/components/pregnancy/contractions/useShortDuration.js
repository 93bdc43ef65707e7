import { useTranslation } from 'react-i18next';

import { SECOND } from '../../../../rules/time/index.js';

/** Gives a function that writes a duration to the second, as "45 s" or "5 min 10 s". */
export const useShortDuration = () => {
  const { t } = useTranslation();

  return (duration) => {
    const total = Math.round(duration / SECOND);
    const minutes = Math.floor(total / 60);
    const seconds = total % 60;

    // Midwives ask for a contraction's length in seconds, also a little beyond a minute.
    if (minutes < 2) return t('time.seconds', { seconds: total });
    return t(seconds === 0 ? 'time.minutes' : 'time.minutesAndSeconds', { minutes, seconds });
  };
};
