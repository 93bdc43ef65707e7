import { gestationOn, isBorn } from '../children/index.js';
import { isOngoingPregnancy } from '../pregnancy/index.js';
import { derivedId } from '../records/index.js';
import { daysBetween, WEEK_DAYS } from '../time/index.js';

// Past this, a count of weeks says little, and may belong to an older child's birth.
const WEEKS_WORTH_COUNTING = 52;

const UNCOUNTED = { pregnancyWeek: null, startDate: null, weeks: null };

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
  if (pregnancy) return { ...UNCOUNTED, pregnancyWeek: gestationOn(pregnancy, date).weeks };

  const startDate = findStartDate(children, profile);
  if (!startDate) return UNCOUNTED;

  const weeks = Math.max(0, Math.floor(daysBetween(startDate, date) / WEEK_DAYS));
  const isHerOwn = startDate === profile?.startDate;

  return isHerOwn || weeks < WEEKS_WORTH_COUNTING ? { ...UNCOUNTED, startDate, weeks } : UNCOUNTED;
};
