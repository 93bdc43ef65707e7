import { createDocumentApi } from '../api/documentApi.js';
import { createLocalCopies } from './localCopies.js';
import { createUploads } from './uploads.js';

const createDocumentLibrary = ({ session, workspace, owner, services }) => {
  const parts = {
    owner,
    store: workspace.store,
    api: createDocumentApi(session.client),
    files: services.files,
    images: services.images,
    isOpen: () => session.state.get().workspace === workspace,
  };
  const copies = createLocalCopies(parts);

  return { ...copies, ...createUploads({ ...parts, copies }) };
};

const byWorkspace = new WeakMap();

/** The files behind a workspace's document records. It has one library, and so one upload queue. */
export const documentLibraryFor = (parts) => {
  const { workspace } = parts;
  if (!byWorkspace.has(workspace)) byWorkspace.set(workspace, createDocumentLibrary(parts));
  return byWorkspace.get(workspace);
};
