import { dateAt } from '../time/index.js';
import { recordKinds } from './kinds/index.js';

/** @typedef {{field: string, message: string}} Problem `message` is the key of a UI text. */

const toProblem = (issue) => ({ field: String(issue.path[0] ?? ''), message: issue.message });

const isFuture = (value, { now, timeZone }) =>
  typeof value === 'string' ? value > dateAt(now, timeZone) : value > now;

// A time left as it was is not judged again: the other parent's clock may run ahead of this one.
const findFutureTimes = (kind, value, { previous, ...clock }) =>
  kind.pastFields
    .filter((field) => value[field] !== previous?.[field] && isFuture(value[field], clock))
    .map((field) => ({ field, message: 'validation.future' }));

const validate = (kind, schema, input, context) => {
  const parsed = schema.safeParse(input);
  if (!parsed.success) return { problems: parsed.error.issues.map(toProblem) };

  const problems = context ? findFutureTimes(kind, parsed.data, context) : [];
  return problems.length > 0 ? { problems } : { value: parsed.data };
};

/**
 * Checks the fields of a record that has no envelope yet, as a form or an importer holds them.
 * With a context, times may not lie after its `now`.
 *
 * @param {{now: number, timeZone: string, previous?: object}} [context]
 * @returns {{value: object} | {problems: Problem[]}}
 */
export const validateFields = (kindName, fields, context) => {
  const kind = recordKinds.get(kindName);
  return validate(kind, kind.fieldsSchema, fields, context);
};

/** As `validateFields`, for a whole record of any kind. */
export const validateRecord = (record, context) => {
  const kind = recordKinds.get(record?.kind);
  if (!kind) return { problems: [{ field: 'kind', message: 'validation.unknownKind' }] };
  return validate(kind, kind.recordSchema, record, context);
};
