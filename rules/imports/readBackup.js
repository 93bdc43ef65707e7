import { sum } from 'd3-array';
import { z } from 'zod';

import { isOpenTimer, stopTimer } from '../care/index.js';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../exports/index.js';
import { parseJson } from '../json.js';
import { instant, recordId } from '../records/fields.js';
import { isPrivate, recordKinds, validateFields } from '../records/index.js';
import { reasonFor } from './entries.js';
import { MOST_ROWS, QUOTED_LENGTH } from './limits.js';

const backupSchema = z.object({
  exportedAt: instant,
  user: z.object({ id: recordId }),
  records: z.record(z.string(), z.array(z.unknown())),
  documentFiles: z.record(z.string(), z.string()),
});

const identitySchema = z.object({
  id: recordId,
  authorId: recordId.nullish(),
  importId: recordId.nullish(),
});

/** A timer that ran during the export ends there. */
const withTimerStopped = (event, exportedAt) =>
  isOpenTimer(event) ? { ...event, ...stopTimer(event, exportedAt) } : event;

const readRecord = (kind, written, clock) => {
  if (!recordKinds.has(kind)) return { reason: 'newerRecord' };

  const { data: identity } = identitySchema.safeParse(written);
  if (!identity) return { reason: 'invalid' };

  const { value, problems } = validateFields(kind, written, clock);
  return problems ? { reason: reasonFor(problems) } : { record: { ...value, ...identity, kind } };
};

const readRecords = ({ records: recordsByKind, exportedAt }, clock) => {
  const { child = [], importBatch, ...otherKinds } = recordsByKind;
  const children = new Map();
  const records = [];
  const skipped = [];

  const isOrphan = (record) =>
    record.childId && !children.has(record.childId) && !isPrivate(record);

  for (const [kind, list] of [['child', child], ...Object.entries(otherKinds)]) {
    list.forEach((written, index) => {
      const { record, reason } = readRecord(kind, written, clock);
      if (reason || isOrphan(record)) {
        skipped.push({
          row: index + 1,
          reason: reason ?? 'noChild',
          text: kind.slice(0, QUOTED_LENGTH),
        });
      } else if (kind === 'child') {
        children.set(record.id, { id: record.id, name: record.name, record });
      } else {
        records.push(kind === 'careEvent' ? withTimerStopped(record, exportedAt) : record);
      }
    });
  }
  return { children: [...children.values()], records, skipped };
};

/**
 * Reads the JSON of Lullwren's own export, trusting none of it.
 *
 * @returns {{app, children, records, skipped, userId, documentFiles} | {problem: string}}
 */
export const readBackup = (text, clock) => {
  const json = parseJson(text);
  if (json === null) return { problem: 'damaged' };
  if (json.format !== BACKUP_FORMAT) return { problem: 'unknownFormat' };
  if (json.version > BACKUP_VERSION) return { problem: 'newerVersion' };

  const { data: backup } = backupSchema.safeParse(json);
  if (!backup) return { problem: 'damaged' };
  if (sum(Object.values(backup.records), (list) => list.length) > MOST_ROWS) {
    return { problem: 'tooManyRows' };
  }

  return {
    app: 'lullwren',
    userId: backup.user.id,
    documentFiles: backup.documentFiles,
    ...readRecords(backup, clock),
  };
};
