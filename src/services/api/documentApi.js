import { MINUTE } from '../../../rules/time/index.js';
import { ApiError } from './apiClient.js';

// Long enough for the largest file on a weak mobile connection.
const TRANSFER = { timeout: 5 * MINUTE };

export const createDocumentApi = (client) => ({
  /** Resolves to the file's `remoteId`. Repeating it stores no second copy. */
  upload: async ({ id, title, category }, filePart) => {
    const form = new FormData();
    Object.entries({ id, title, category }).forEach(([name, value]) => form.append(name, value));
    form.append('file', filePart);
    return (await client.postForm('/documents', form, TRANSFER)).remoteId;
  },

  download: async (remoteId) => {
    try {
      const path = `/documents/${encodeURIComponent(remoteId)}`;
      return new Uint8Array(await client.get(path, { ...TRANSFER, responseType: 'arraybuffer' }));
    } catch (error) {
      // A refusal arrives as bytes too, so the client cannot read its code.
      throw error.status === 404 ? new ApiError({ code: 'documentUnknown', status: 404 }) : error;
    }
  },
});
