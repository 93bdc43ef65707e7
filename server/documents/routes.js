import multipart from '@fastify/multipart';
import { z } from 'zod';

import { recordId } from '../../rules/records/fields.js';
import { DOCUMENT_TYPES } from '../../rules/records/kinds/documents.js';
import { asMember } from '../households/asMember.js';
import { ApiError } from '../http/errors.js';
import { HOUSEHOLD_DOCUMENT_BYTES, HOUSEHOLD_DOCUMENTS } from '../http/limits.js';
import { findDocument, insertDocument, measureOtherDocuments } from './queries.js';
import { readUpload, uploadFields } from './readUpload.js';
import { takeTurns } from './takeTurns.js';

const storeUpload = (database, caller, upload) =>
  asMember(database, caller, async (transaction, household) => {
    const { count, bytes } = await measureOtherDocuments(transaction, household.id, upload.id);
    if (count >= HOUSEHOLD_DOCUMENTS || bytes + upload.bytes.length > HOUSEHOLD_DOCUMENT_BYTES) {
      throw new ApiError('documentsFull');
    }
    await insertDocument(transaction, household.id, upload);
  });

export const documentRoutes = async (app, { database }) => {
  await app.register(multipart);
  app.addHook('preHandler', takeTurns());

  app.post('/documents', {
    config: {
      describedAs: {
        consumes: ['multipart/form-data'],
        body: uploadFields.extend({ file: z.file() }),
      },
    },
    schema: {
      summary: "Store the file of a household's document",
      response: { 200: z.object({ remoteId: z.string() }) },
    },
    handler: async (request) => {
      const upload = await readUpload(request);
      await storeUpload(database, request.caller, upload);
      return { remoteId: upload.id };
    },
  });

  app.get('/documents/:remoteId', {
    config: { describedAs: { produces: DOCUMENT_TYPES } },
    schema: {
      summary: "Fetch a document's file",
      params: z.object({ remoteId: recordId }),
      response: { 200: z.file() },
    },
    handler: async ({ caller, params }, reply) => {
      const file = await findDocument(database, caller.householdId, params.remoteId);
      if (!file) throw new ApiError('documentUnknown');
      return reply.type(file.mimeType).header('content-disposition', 'attachment').send(file.bytes);
    },
  });
};
