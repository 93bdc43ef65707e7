import { useCallback, useSyncExternalStore } from 'react';

import { dateAt, MINUTE } from '../../rules/time/index.js';
import { useIsForeground, useTimeZone } from './PhoneContext.js';

const tickEvery = (step, onTick) => {
  let timer;
  const waitForNext = () => {
    timer = setTimeout(
      () => {
        waitForNext();
        onTick();
      },
      step - (Date.now() % step),
    );
  };
  waitForNext();
  return () => clearTimeout(timer);
};

/** Reads something off the clock every `step`, and redraws only when the reading changes. */
export const useClockReading = (step, read) => {
  const isForeground = useIsForeground();
  const subscribe = useCallback(
    (onTick) => (isForeground ? tickEvery(step, onTick) : () => {}),
    [step, isForeground],
  );
  return useSyncExternalStore(subscribe, () => read(Math.floor(Date.now() / step) * step));
};

/** The time for display, rounded down to `step`. To stamp an entry, use `Date.now()`. */
export const useNow = (step = MINUTE) => useClockReading(step, (now) => now);

export const useToday = () => {
  const timeZone = useTimeZone();
  return useClockReading(MINUTE, (now) => dateAt(now, timeZone));
};
