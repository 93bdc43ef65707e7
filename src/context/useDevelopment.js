import { useMemo } from 'react';

import { isBorn } from '../../rules/children/index.js';
import {
  leapReminderAt,
  leapReminderTick,
  playChoiceTick,
  playOn,
} from '../../rules/development/index.js';
import { leaps } from '../data/leaps/index.js';
import { playIdeas } from '../data/playIdeas/index.js';
import { useTimeZone } from './PhoneContext.js';
import { useServices } from './ServicesContext.js';
import { useAction } from './useAction.js';
import { useNow, useToday } from './useClock.js';
import { useRecords, useStore } from './useRecords.js';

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

/** `remindable` holds the leaps whose reminder time is still to come. */
export const useLeapReminders = (child) => {
  const now = useNow();
  const timeZone = useTimeZone();
  const { isTicked, setTicked } = useTicks('leapReminder', child);
  const tickOf = (leap) => leapReminderTick(child.id, leap.number);
  const timeOf = (leap) => leapReminderAt(child, leap, timeZone);

  const [setReminders] = useAction((chosen, isOn) => setTicked(chosen.map(tickOf), isOn));

  return {
    remindable: isBorn(child) ? leaps.filter((leap) => timeOf(leap) > now) : [],
    hasReminder: (leap) => isTicked(tickOf(leap)),
    timeOf,
    setReminders,
  };
};

export const usePlayOfTheDay = (child) => {
  const today = useToday();
  const store = useStore();
  const { haptics } = useServices();
  const choices = useRecords('playChoice', { childId: child.id });
  const { idea, another } = useMemo(
    () => playOn(child, today, playIdeas, choices),
    [child, today, choices],
  );

  const [chooseAnother] = useAction(async () => {
    await store.save('playChoice', playChoiceTick(child.id, today, another.id));
    haptics.tap();
  });

  return { idea, chooseAnother };
};

/** The date of each milestone that a child has reached, by the milestone's id. */
export const useMilestoneDates = (child) => {
  const records = useRecords('milestone', { childId: child.id });
  return new Map(records.map(({ milestoneId, date }) => [milestoneId, date]));
};
