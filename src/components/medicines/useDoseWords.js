import { useTranslation } from 'react-i18next';

import { isInUseOn } from '../../../rules/medicines/index.js';
import { dateAt, daysBetween } from '../../../rules/time/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useAccount, useAuthorName } from '../../context/SessionContext.js';
import { useToday } from '../../context/useClock.js';
import { joinDetails } from '../../utils/format.js';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today' };

/** The phrases that the medicine screens share. */
export const useDoseWords = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const timeZone = useTimeZone();
  const { user } = useAccount();
  const authorName = useAuthorName();

  /** "at 08:05" or "yesterday at 23:50" */
  const when = (instant) => {
    const date = dateAt(instant, timeZone);
    const context = NEAR_DAYS[daysBetween(today, date)];
    return t('medicines.when', { context, date: format.date(date), time: format.time(instant) });
  };

  const who = ({ authorId }) =>
    authorId === user.id ? t('medicines.you') : (authorName(authorId) ?? t('medicines.someone'));

  const course = (medicine) => {
    if (!medicine.active) return t('medicines.stopped');
    if (!medicine.lastDate) return null;
    const words = isInUseOn(medicine, today) ? 'medicines.until' : 'medicines.ended';
    return t(words, { date: format.date(medicine.lastDate) });
  };

  return {
    /** "by Ben at 08:05" */
    byWhom: (dose) => t('medicines.byWhom', { who: who(dose), when: when(dose.takenAt) }),
    /** "2.5 ml · 2 times a day · Until 14 Jan" */
    plan: (medicine) =>
      joinDetails(
        medicine.dose,
        t('medicines.frequency', { count: medicine.times.length }),
        course(medicine),
      ),
  };
};
