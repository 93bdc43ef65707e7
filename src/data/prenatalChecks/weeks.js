/** A window in completed weeks: 18 to 21 runs from 18+0 to 21+6. */
export const completedWeeks = (fromWeek, toWeek = fromWeek) => ({ fromWeek, toWeek });

/** German-speaking countries name the week under way, so their 9th week begins at 8+0. */
export const ordinalWeeks = (first, last) => completedWeeks(first - 1, last - 1);
