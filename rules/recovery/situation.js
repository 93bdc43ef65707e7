import { gestationOn, isBorn } from '../children/index.js';
import { derivedId } from '../records/index.js';
import { daysBetween } from '../time/index.js';

// Past this, a count of weeks says little, and may belong to an older child's birth.
const WEEKS_WORTH_COUNTING = 52;

export const recoveryProfileId = (userId) => derivedId('recoveryProfile', userId);

const latest = (dates) => dates.filter(Boolean).sort().at(-1) ?? null;

/**
 * Where the reader stands, as far as the records tell. Nothing is read into a pregnancy that was
 * archived or deleted: it may have been a loss, so it simply stops counting.
 *
 * @returns {{pregnancyWeek: ?number, startDate: ?string, weeks: ?number}} `weeks` since the birth.
 */
export const recoveryOn = ({ children, profile, date }) => {
  const pregnancy = children.find((child) => !isBorn(child) && !child.archived);
  if (pregnancy) {
    return { pregnancyWeek: gestationOn(pregnancy, date).weeks, startDate: null, weeks: null };
  }

  const startDate = latest([profile?.startDate, ...children.map(({ birthDate }) => birthDate)]);
  const weeks = startDate ? Math.max(0, Math.floor(daysBetween(startDate, date) / 7)) : Infinity;

  return weeks < WEEKS_WORTH_COUNTING
    ? { pregnancyWeek: null, startDate, weeks }
    : { pregnancyWeek: null, startDate: null, weeks: null };
};
