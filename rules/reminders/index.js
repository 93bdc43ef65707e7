import { DAY } from '../time/index.js';
import { leapReminders } from './leaps.js';
import { medicineReminders } from './medicines.js';
import { scheduleReminders } from './schedules.js';

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {number} at
 * @property {number} until When it is no longer worth showing.
 * @property {{key: string, values: object}} text
 * @property {{screen: string, params: object, childId: string}} target
 */

/** Makes a source of future reminders hold on to each for a while after it has fallen due. */
const lasting = (duration, source) => (family) =>
  source({ ...family, now: family.now - duration }).map((reminder) => ({
    ...reminder,
    until: reminder.at + duration,
  }));

// Each lasts until the day that it announces.
const SOURCES = [
  medicineReminders,
  lasting(2 * DAY, leapReminders),
  lasting(7 * DAY, scheduleReminders),
];

const soonestFirst = (a, b) => a.at - b.at || (a.id < b.id ? -1 : 1);

/**
 * Every reminder that is still to come, or has fallen due and still applies.
 *
 * @param {object} family
 * @param {object[]} family.children
 * @param {Object<string, object[]>} family.records Live records by kind.
 * @param {object[]} family.leaps
 * @param {object} family.schedules The check-ups and vaccinations of the household's country.
 * @param {number} family.now
 * @param {string} family.timeZone
 * @returns {Reminder[]} Soonest first.
 */
export const wantedReminders = (family) => {
  // Archiving a child may mean a loss, so this is not left to each source.
  const children = family.children.filter(({ archived, deleted }) => !archived && !deleted);
  return SOURCES.flatMap((source) => source({ ...family, children })).sort(soonestFirst);
};

export const isDue = ({ at, until }, now) => at <= now && now < until;
