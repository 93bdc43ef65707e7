import { gestationOn, isBorn } from '../children/index.js';
import { isOngoingPregnancy } from '../pregnancy/index.js';
import { derivedId } from '../records/index.js';
import { daysBetween } from '../time/index.js';

// Past this, a count of weeks says little, and may belong to an older child's birth.
const WEEKS_WORTH_COUNTING = 52;

export const recoveryProfileId = (userId) => derivedId('recoveryProfile', userId);

// A date that she chose stands until the next birth.
const findStartDate = (children, profile) => {
  const lastBirth = children
    .filter(isBorn)
    .map(({ birthDate }) => birthDate)
    .sort()
    .at(-1);
  return !profile?.startDate || lastBirth > profile.chosenOn ? lastBirth : profile.startDate;
};

/**
 * Where the reader stands, as far as the records tell. Nothing is read into a pregnancy that was
 * archived or deleted: it may have been a loss, so it simply stops counting.
 *
 * @returns {{pregnancyWeek: ?number, startDate: ?string, weeks: ?number}} `weeks` since the birth.
 */
export const recoveryOn = ({ children, profile, date }) => {
  const pregnancy = children.find(isOngoingPregnancy);
  if (pregnancy) {
    return { pregnancyWeek: gestationOn(pregnancy, date).weeks, startDate: null, weeks: null };
  }

  const startDate = findStartDate(children, profile);
  const weeks = startDate ? Math.max(0, Math.floor(daysBetween(startDate, date) / 7)) : Infinity;

  const isHerOwn = Boolean(startDate) && startDate === profile?.startDate;

  return isHerOwn || weeks < WEEKS_WORTH_COUNTING
    ? { pregnancyWeek: null, startDate, weeks }
    : { pregnancyWeek: null, startDate: null, weeks: null };
};
