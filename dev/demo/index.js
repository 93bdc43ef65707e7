import { PREGNANCY_DAYS } from '../../rules/children/index.js';
import { addDays, dateAt, startOfDate } from '../../rules/time/index.js';
import * as areas from './areas/index.js';
import { createRandom } from './random.js';

const SEED = 7;
const DAYS_BORN_EARLY = 3;
const NEWBORN = { ageDays: 14, fewestEntriesADay: 20 };

export const demoBaby = (today, days = 100) => ({
  id: 'demo-baby',
  name: 'Mila',
  mode: 'baby',
  sex: 'f',
  birthDate: addDays(today, -days),
  dueDate: addDays(today, DAYS_BORN_EARLY - days),
});

export const demoPregnancy = (today, weeks = 31) => ({
  id: 'demo-pregnancy',
  name: '',
  mode: 'pregnancy',
  sex: 'unknown',
  birthDate: null,
  dueDate: addDays(today, PREGNANCY_DAYS - weeks * 7),
});

const generate = (generators, { seed = SEED, ...family }) => {
  const { child, parentIds, now, timeZone } = family;
  const today = dateAt(now, timeZone);

  // Older than any edit made in the app, so that seeding again undoes none.
  const updatedAt = startOfDate(addDays(child.dueDate, -PREGNANCY_DAYS), timeZone);
  const envelope = { updatedAt, deviceId: 'demo', deleted: false, authorId: parentIds[0] };

  return generators
    .flatMap((area) => area({ ...family, today, random: createRandom(seed) }))
    .map((record) => ({ ...envelope, ...record }));
};

const childRecord = ({ child }) => [{ kind: 'child', ...child }];

/**
 * A child and its lifelike history up to `now`. A later `now` continues the same history.
 *
 * @param {{child: object, parentIds: string[], now: number, timeZone: string, seed?: number}} family
 */
export const demoRecords = (family) => generate([childRecord, ...Object.values(areas)], family);

/** For benchmarks: a child, then exactly this many entries at a newborn's pace, ending `now`. */
export const historyOfSize = (entryCount, { parentIds, now, timeZone }) => {
  const days = Math.ceil(entryCount / NEWBORN.fewestEntriesADay) + 1;
  const child = demoBaby(dateAt(now, timeZone), days);
  const family = { child, parentIds, now, timeZone, steadyAgeDays: NEWBORN.ageDays };

  const [record, ...entries] = generate([childRecord, areas.care], family);
  return [record, ...entries.slice(entries.length - entryCount)];
};
