import { childrenIn, planImport, suggestMatch } from '../../rules/imports/index.js';
import { createExport } from '../../src/services/transfer/exporting.js';
import { runImport, undoImport } from '../../src/services/transfer/importing.js';
import { openFiles } from '../../src/services/transfer/openFiles.js';
import { readFile } from '../../src/services/transfer/readFile.js';
import { readEverything } from '../../src/services/transfer/wholeStore.js';
import { timeZone } from '../support/trackerFiles.js';
import { openDocumentPhone } from './documentPhone.js';

/** A phone on a real server that imports as a parent who accepts every suggestion does. */
export const openTransferPhone = async (server, parent) => {
  const phone = await openDocumentPhone(server, parent);
  const { store, files, library } = phone;
  const { account } = phone.session.state.get();

  /** `contents` holds each file's text or bytes, by its name. */
  const read = async (contents) => {
    const picked = await Promise.all(
      Object.entries(contents).map(([name, content]) => files.write(name, Buffer.from(content))),
    );
    const opened = await openFiles(picked, files);
    return opened.map((file) => readFile(file, { now: Date.now(), timeZone }));
  };

  const wishesFor = async (contents, choices) => {
    const readings = await read(contents);
    const family = {
      sources: childrenIn(readings),
      children: store.list({ kind: 'child', withDeleted: true }),
    };
    const matches = Object.fromEntries(
      family.sources.map((source) => [source.key, suggestMatch(source, family)]),
    );
    return { readings, matches, account, ...choices };
  };

  return {
    ...phone,
    read,
    records: (kind) => store.read({ kind }),
    addBaby: (name, fields) =>
      store.save('child', {
        name,
        mode: 'baby',
        sex: 'unknown',
        birthDate: '2025-01-10',
        dueDate: '2025-01-10',
        ...fields,
      }),
    preview: async (contents) =>
      planImport({ ...(await wishesFor(contents)), existing: await readEverything(store) }),
    import: async (contents, choices) =>
      runImport(await wishesFor(contents, choices), { store, files, library }),
    undo: () => undoImport(store.list({ kind: 'importBatch' })[0], { store }),
    export: async () => {
      const { file, leftOut } = await createExport({ store, files, library, account, timeZone });
      return { zip: await files.readBytes(file), leftOut };
    },
  };
};
