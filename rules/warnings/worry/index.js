// No table lists every way of saying that something is wrong, but everyday questions are much
// alike. So a report that names no known sign still warns, unless it reads like one of those.
import { nearest } from '../concepts.js';
import { CALMING } from './calming.js';
import { illnessOrInjury, neverTrivial } from './illness.js';
import { desperation, unreality } from './mind.js';
import { poisoning } from './poisoning.js';
import { dangerAtHome } from './violence.js';

/** A worry needs one of its findings. The points of the findings and hints around it add up. */
const WORRIES = [dangerAtHome, desperation, poisoning, unreality, illnessOrInjury];

const POINTS_TO_MENTION = 2;
const POINTS_TO_WARN = 6;
const POINTS_FOR_AN_EMERGENCY = 14;

// Points count from the words around a finding, so that a text does not warn by length alone.
const AROUND = 20;

const rows = [...WORRIES.flatMap(({ findings, hints }) => [...findings, ...hints]), ...CALMING];

export const WORRY_CONCEPTS = [
  ...rows.map(([concept]) => concept),
  ...WORRIES.flatMap(({ emergency }) => emergency ?? []),
  neverTrivial,
];

const pointsAround = (report, present) =>
  present
    .filter(({ positions }) => nearest(positions, report, AROUND))
    .reduce((sum, { points }) => sum + points, 0);

const presentIn = (table, positionsOf) =>
  table
    .map(([concept, points]) => ({ positions: positionsOf(concept), points }))
    .filter(({ positions }) => positions.length > 0);

const weigh = (worry, reading) => {
  const reports = worry.findings.flatMap(([concept]) => reading.reportsOf(concept));
  const present = [
    ...presentIn([...worry.findings, ...worry.hints], reading.reportedAt),
    ...presentIn(CALMING, reading.positionsOf),
  ];
  return reports.map((report) => ({ worry, report, points: pointsAround(report, present) }));
};

const greatestWorry = (reading) =>
  WORRIES.flatMap((worry) => weigh(worry, reading)).reduce(
    (greatest, each) => (each.points > greatest.points ? each : greatest),
    { points: 0 },
  );

/** The worry that has enough points for a warning, as `{ sign, report }`, or null. */
export const findWorry = (reading) => {
  const { worry, report, points } = greatestWorry(reading);
  if (points < POINTS_TO_WARN) return null;

  const isEmergency =
    points >= POINTS_FOR_AN_EMERGENCY && worry.emergency && reading.reportOf(worry.emergency);
  return { sign: isEmergency ? { ...worry, help: 'ambulance' } : worry, report };
};

/** Too little for a warning, perhaps, but enough to put the advice on getting help first. */
export const isWorthMentioning = (reading) =>
  Boolean(reading.reportOf(neverTrivial)) || greatestWorry(reading).points >= POINTS_TO_MENTION;
