import { isBorn, isPreterm } from '../children/index.js';
import { developmentMonthsOn, itemsForAge } from './age.js';

/**
 * A child's path through the chapters. Only a preterm child has one before the due date, and
 * during pregnancy none is current yet.
 *
 * @returns {{chapters: object[], current: object | null, progress: number}} `progress` is the
 *   share of the current chapter that has passed, from 0 to 1.
 */
export const journeyOn = (child, date, allChapters) => {
  const chapters = allChapters.filter((chapter) => chapter.fromMonths >= 0 || isPreterm(child));
  if (!isBorn(child)) return { chapters, current: null, progress: 0 };

  const months = developmentMonthsOn(child, date);
  const [current] = itemsForAge(chapters, months);
  const start = Math.max(current.fromMonths, developmentMonthsOn(child, child.birthDate));
  const share = (months - start) / (current.toMonths - start);
  return { chapters, current, progress: Math.min(share, 1) };
};
