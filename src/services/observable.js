export const createSignal = () => {
  const listeners = new Set();

  return {
    emit: () => listeners.forEach((listener) => listener()),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** State for `useSyncExternalStore`. An update that changes nothing tells nobody. */
export const createObservable = (initialState) => {
  const changed = createSignal();
  let state = initialState;

  return {
    get: () => state,
    subscribe: changed.subscribe,
    update: (changes) => {
      if (Object.keys(changes).every((key) => changes[key] === state[key])) return;
      state = { ...state, ...changes };
      changed.emit();
    },
  };
};
