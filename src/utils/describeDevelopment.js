import { format as formatDate } from 'date-fns/format';

import { toLocalDate } from '../../rules/time/index.js';

/** A month on an axis, where January gives way to its year. */
export const describeMonth = (date) => {
  const month = toLocalDate(date);
  return formatDate(month, month.getMonth() === 0 ? 'yyyy' : 'MMM');
};

/** When a current leap should ease, or when one that is ahead may begin. */
export const describeLeapTiming = ({ status, startDate, easeDate, daysToEase }, { t, format }) => {
  if (status === 'ahead') return t('discover.leaps.begins', { date: format.date(startDate) });
  if (daysToEase === 0) return t('discover.leaps.easesToday');
  return t('discover.leaps.eases', { date: format.date(easeDate) });
};

export const describeChapterAge = ({ fromMonths, toMonths }, { t }) => {
  if (fromMonths < 0) return t('discover.journey.beforeDueDate');
  if (fromMonths === 0) return t('discover.journey.firstMonth');
  return t('discover.journey.months', { from: fromMonths, to: toMonths });
};
