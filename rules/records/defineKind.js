import { z } from 'zod';

import { instant, recordId } from './fields.js';

const envelope = {
  id: recordId,
  updatedAt: instant,
  deviceId: recordId,
  deleted: z.boolean(),
  authorId: recordId.nullish(),
  // The import that brought it, by which Undo finds it.
  importId: recordId.nullish(),
  // Set once a history record has changed month or child, so that phones can find its older copy.
  moved: z.literal(true).optional(),
};

/**
 * Describes one kind of synced record. Forms, importer, phone store and server all work from this.
 *
 * @param {object} kind
 * @param {string} kind.name
 * @param {object} kind.fields The zod schema of each field beside the envelope.
 * @param {{field: string, message: string, holds: Function}[]} [kind.checks] Rules across fields.
 * @param {string[]} [kind.pastFields] Instants and dates that may not lie in the future.
 * @param {string} [kind.historyField] For kinds that pile up: the instant that files one by month.
 * @param {boolean} [kind.isPrivate] Whether a record reaches only its author.
 */
export const defineKind = ({
  name,
  fields,
  checks = [],
  pastFields = [],
  historyField = null,
  isPrivate = false,
}) => {
  const refinements = checks.map(({ field, message, holds }) =>
    z.refine(holds, { path: [field], message }),
  );

  return {
    name,
    pastFields,
    historyField,
    isPrivate,
    fieldsSchema: z.object(fields).check(...refinements),
    recordSchema: z.object({ kind: z.literal(name), ...envelope, ...fields }).check(...refinements),
  };
};
