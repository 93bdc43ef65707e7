import { randomUUID } from 'node:crypto';

import { createAccountApi } from '../../src/services/api/accountApi.js';
import { documentLibraryFor } from '../../src/services/documents/index.js';
import { wipeFilesOnLeaving } from '../../src/services/documents/wipeFiles.js';
import { openSession } from '../../src/services/session/index.js';
import { createMemoryFiles } from '../standIns/memoryFiles.js';
import { createMemoryStorage } from '../standIns/memoryStorage.js';

export const PDF = new TextEncoder().encode('%PDF-1.4\nBirth certificate');

/** The app's session and document library, signed in as `parent` on a real server. */
export const openDocumentPhone = async (server, parent) => {
  const files = createMemoryFiles();
  const storage = createMemoryStorage();
  const session = await openSession({
    apiUrl: server.url,
    storage,
    secrets: storage.secrets,
    createId: randomUUID,
  });
  wipeFilesOnLeaving(session, { files });

  const phone = { files, session, account: createAccountApi(session.client, session) };

  phone.signIn = async (user) => {
    const { body: account } = await user.get('/account');
    await session.begin({ token: user.token, ...account });

    const { workspace } = session.state.get();
    const owner = { userId: user.id, householdId: account.household.id };
    phone.library = documentLibraryFor({ session, workspace, owner, services: { files } });
    phone.store = workspace.store;
    phone.sync = () => workspace.sync.exchange();
    await phone.store.save('child', {
      id: 'mila',
      name: 'Mila',
      mode: 'pregnancy',
      dueDate: '2026-01-01',
      sex: 'f',
    });
  };

  phone.addDocument = async (bytes = PDF) => {
    const fields = {
      id: randomUUID(),
      childId: 'mila',
      title: 'Birth certificate',
      category: 'certificate',
      mimeType: 'application/pdf',
      createdAt: Date.now(),
    };
    const picked = await files.write('scan.pdf', bytes, fields.mimeType);
    await phone.library.keep(fields, picked);
    await files.discard(picked);
    return phone.store.save('document', fields);
  };

  phone.current = ({ id }) => phone.store.find('document', id);

  /** Runs `event` once, between the server's next answer and the app's reading of it. */
  phone.beforeNextReply = (event) => {
    const { response } = session.client.interceptors;
    const interceptor = response.use(async (reply) => {
      response.eject(interceptor);
      await event();
      return reply;
    });
  };

  await phone.signIn(parent);
  return phone;
};
