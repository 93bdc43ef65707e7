/** Remembers a wake-up that comes while its request is busy reading, so that none is missed. */
const createWatcher = (onEnd) => {
  let hasChanged = false;
  let hasEnded = false;
  let resume;

  return {
    wake: () => {
      hasChanged = true;
      resume?.();
    },

    end: () => {
      if (hasEnded) return;
      hasEnded = true;
      onEnd();
      resume?.();
    },

    /** Resolves to true at the next change, or to false once the wait is over. */
    nextChange: async () => {
      if (!hasChanged && !hasEnded) await new Promise((resolve) => (resume = resolve));
      hasChanged = false;
      return !hasEnded;
    },
  };
};

/** The requests that this process holds open, by household. */
export const createWaitingRoom = () => {
  const watchersByHousehold = new Map();
  let isClosed = false;

  const everyWatcher = () => [...watchersByHousehold.values()].flatMap((watchers) => [...watchers]);

  return {
    enter: (householdId, longestWait) => {
      const watchers = watchersByHousehold.get(householdId) ?? new Set();
      const watcher = createWatcher(() => {
        clearTimeout(timer);
        watchers.delete(watcher);
        if (watchers.size === 0) watchersByHousehold.delete(householdId);
      });
      const timer = setTimeout(watcher.end, isClosed ? 0 : longestWait);

      watchersByHousehold.set(householdId, watchers.add(watcher));
      return watcher;
    },

    wake: (householdId) => watchersByHousehold.get(householdId)?.forEach(({ wake }) => wake()),

    wakeAll: () => everyWatcher().forEach(({ wake }) => wake()),

    close: () => {
      isClosed = true;
      everyWatcher().forEach(({ end }) => end());
    },
  };
};
