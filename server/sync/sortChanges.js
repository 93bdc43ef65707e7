import { supersedes, validateRecord } from '../../rules/records/index.js';
import { ALLOWED_CLOCK_SKEW } from '../../rules/sync/limits.js';

// zod reports on every item of a list before it looks at the length, which a huge one makes slow.
const LONGEST_LIST = 200;

const findHugeList = (change) =>
  Object.keys(change).find(
    (field) => Array.isArray(change[field]) && change[field].length > LONGEST_LIST,
  );

const refuse = (field, message) => ({ problems: [{ field, message }] });

const check = (change, latestTime) => {
  if (typeof change?.kind !== 'string') return refuse('kind', 'validation.unknownKind');

  const hugeList = findHugeList(change);
  if (hugeList) return refuse(hugeList, 'validation.tooLong');

  // With a day's allowance, today's date has begun in UTC wherever the phone is.
  const checked = validateRecord(change, { now: latestTime, timeZone: 'UTC' });
  // A version from the far future would beat every correction until then.
  return checked.value?.updatedAt > latestTime ? refuse('updatedAt', 'validation.future') : checked;
};

const textOrNull = (value) => (typeof value === 'string' ? value : null);

const rejectionOf = (change, problem) => ({
  kind: textOrNull(change?.kind),
  id: textOrNull(change?.id),
  ...problem,
});

export const rejectForRoom = (change) =>
  rejectionOf(change, { field: '', message: 'validation.householdFull' });

/** Splits a phone's changes into the latest sound version of each record, and the rejected ones. */
export const sortChanges = (changes, now) => {
  const accepted = new Map();
  const rejected = [];

  for (const change of changes) {
    const { value: record, problems } = check(change, now + ALLOWED_CLOCK_SKEW);
    if (problems) {
      rejected.push(rejectionOf(change, problems[0]));
      continue;
    }

    const key = `${record.kind}/${record.id}`;
    if (!accepted.has(key) || supersedes(record, accepted.get(key))) accepted.set(key, record);
  }

  return { accepted: [...accepted.values()], rejected };
};
