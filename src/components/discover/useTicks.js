import { useServices } from '../../context/ServicesContext.js';
import { useRecords, useStore } from '../../context/useRecords.js';

/** A child's ticks of one kind. The ticks themselves come from rules/development. */
export const useTicks = (kind, child) => {
  const store = useStore();
  const { haptics } = useServices();
  const records = useRecords(kind, { childId: child.id });

  return {
    isTicked: (tick) => records.some(({ id }) => id === tick.id),
    setTicked: async (ticks, isTicked) => {
      await store.saveMany(
        kind,
        ticks.map((tick) => ({ ...tick, deleted: !isTicked })),
      );
      haptics.tap();
    },
  };
};
