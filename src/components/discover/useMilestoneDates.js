import { useRecords } from '../../context/useRecords.js';

/** The date of each milestone that a child has reached, by the milestone's id. */
export const useMilestoneDates = (child) => {
  const records = useRecords('milestone', { childId: child.id });
  return new Map(records.map(({ milestoneId, date }) => [milestoneId, date]));
};
