import { ageDaysOn, isBorn } from '../children/index.js';

/** Whether a guide is for where a child or a pregnancy stands. An overdue one counts as due. */
export const suitsAgeOn = (guide, child, date) => {
  const isForAfterBirth = guide.stage !== 'pregnancy';
  if (isBorn(child) !== isForAfterBirth) return false;

  const ageDays = isBorn(child) ? ageDaysOn(child, date) : Math.min(0, ageDaysOn(child, date));
  return ageDays >= guide.ageFromDays && ageDays <= guide.ageToDays;
};
