import { otherSide, parseFoods, sideFromTimes } from '../care/index.js';
import { validateFields } from '../records/index.js';
import { parseAmount } from '../units/index.js';
import {
  isDryNappy,
  readDuration,
  readMilkType,
  readNappy,
  readSide,
  readVolume,
  totalOf,
} from './values.js';

// Which of our children a row belongs to is settled after reading.
const ANY_CHILD = 'any';

/** A schema's message, 'validation.future', as the reason 'future'. */
export const reasonFor = ([{ message }]) => /^validation\.(\w+)$/.exec(message)?.[1] ?? 'invalid';

const noneIfZero = (amount) => (amount === 0 ? null : amount);

const amountOf = ({ volumes }, unit) =>
  noneIfZero(totalOf(volumes.map((volume) => readVolume(volume, unit))));

const breastDetails = (draft) => {
  const times = { leftMs: readDuration(draft.left), rightMs: readDuration(draft.right) };
  const firstSide = readSide(draft.firstSide);
  const side = sideFromTimes(times) ?? readSide(draft.side) ?? firstSide;
  const hasSwitched = side === 'both' && firstSide && firstSide !== 'both';
  return {
    ...times,
    side,
    lastSide: hasSwitched ? otherSide(firstSide) : readSide(draft.lastSide),
  };
};

const DETAILS = {
  breast: breastDetails,
  bottle: (draft, unit) => ({
    amountMl: amountOf(draft, unit),
    milkType: readMilkType(draft.milk),
  }),
  nappy: (draft) => ({ nappy: readNappy(draft.nappy) }),
  sleep: () => ({}),
  pump: (draft, unit) => ({ amountMl: amountOf(draft, unit), side: breastDetails(draft).side }),
  solids: ({ foods = '', firstTries = '' }) => ({
    foods: parseFoods(foods),
    firstTries: parseFoods(firstTries),
  }),
  temperature: ({ temperature = '' }) => ({ temperatureC: parseAmount(temperature, '°C') }),
  note: () => ({}),
};

/** An end is trusted over a duration. An entry of no length has no end. */
const endOf = ({ draft, end }, startAt, readInstant) => {
  const length = draft.end
    ? readInstant(end, { notBefore: startAt }) - startAt
    : (noneIfZero(readDuration(draft.duration)) ??
      totalOf([draft.left, draft.right].map(readDuration)));
  return length === 0 ? null : startAt + length;
};

/**
 * Turns the texts that a format picked from a row into the fields of a care event.
 *
 * @returns {{fields: object} | {reason: string}}
 */
export const readEntry = (row, { readInstant, unit, clock }) => {
  const { draft } = row;
  if (!draft.type) return { reason: 'unsupported' };
  if (draft.type === 'nappy' && isDryNappy(draft.nappy)) return { reason: 'dryNappy' };

  const startAt = readInstant(row.start);
  const entry = {
    childId: ANY_CHILD,
    type: draft.type,
    startAt,
    endAt: endOf(row, startAt, readInstant),
    note: draft.note || null,
    ...DETAILS[draft.type](draft, unit),
  };

  const { value, problems } = validateFields('careEvent', entry, clock);
  if (problems) return { reason: reasonFor(problems) };
  return value.type === 'sleep' && !value.endAt ? { reason: 'noLength' } : { fields: value };
};
