import { planImport, planUndo } from '../../../rules/imports/index.js';
import { isPrivate } from '../../../rules/records/index.js';
import { readableName } from '../documents/fileNames.js';
import { readEverything, writeInChunks } from './wholeStore.js';

const keepFileOf = async (record, { files, library }) => {
  const unpacked = await files.write(readableName(record), record.readFile(), record.mimeType);
  await library.keep(record, unpacked);
  await files.discard(unpacked);
};

/**
 * Adds what the files hold and the household lacks, as one batch. Resolves to how many that was.
 *
 * @param {object} wishes As `planImport` takes them. The records at hand are read afresh.
 */
export const runImport = async (wishes, { store, files, library, onProgress }) => {
  const importId = store.createId();
  const plan = planImport({ ...wishes, existing: await readEverything(store) });
  const additions = plan.additions.map((record) => ({ ...record, importId }));
  if (additions.length === 0) return 0;

  const documents = additions.filter(({ kind }) => kind === 'document');
  const children = additions.filter(({ kind }) => kind === 'child');
  const rest = additions.filter(({ kind }) => kind !== 'document' && kind !== 'child');

  // Files come first, so that a damaged archive or a full phone adds nothing.
  for (const record of documents) await keepFileOf(record, { files, library });

  // The batch comes next, so that an import that is cut short can still be undone.
  await store.save('importBatch', {
    id: importId,
    apps: [...new Set(wishes.readings.map(({ app }) => app).filter(Boolean))],
    // The whole household sees this number.
    count: additions.filter((record) => !isPrivate(record)).length,
    importedAt: Date.now(),
  });

  // All at once and before the children: a change to either sweeps away the files of undone ones.
  await store.backfill('document', documents);
  await store.saveMany('child', children);
  await writeInChunks(rest, store.backfill, onProgress);
  return additions.length;
};

export const undoImport = async (batch, { store, onProgress }) => {
  const removals = planUndo(batch.id, await readEverything(store));
  await writeInChunks(removals, store.saveMany, onProgress);
  await store.remove(batch);
};
