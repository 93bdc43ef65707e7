import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';

import { recordId } from '../../rules/records/fields.js';
import {
  DOCUMENT_CATEGORIES,
  DOCUMENT_MAX_BYTES,
  DOCUMENT_TYPES,
  documentTitle,
} from '../../rules/records/kinds/documents.js';
import { ApiError } from '../http/errors.js';
import { KILOBYTE } from '../http/limits.js';

const limits = { fileSize: DOCUMENT_MAX_BYTES, files: 1, fields: 8, fieldSize: KILOBYTE };

export const uploadFields = z.object({
  id: recordId,
  title: documentTitle,
  category: z.enum(DOCUMENT_CATEGORIES),
});

const invalid = (message) => new ApiError('invalidInput', { message });

const readForm = async (request) => {
  const fields = new Map();
  let bytes;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new ApiError('documentTooLarge');
    throw invalid(`The form cannot be read: ${error.message}`);
  }
  return { fields: Object.fromEntries(fields), bytes };
};

/** Reads and checks an upload. Its type comes from its content, whatever the sender calls it. */
export const readUpload = async (request) => {
  if (!request.isMultipart()) throw new ApiError('contentType');
  const { fields, bytes } = await readForm(request);

  const { data, error } = uploadFields.safeParse(fields);
  if (error) throw invalid(`body/${error.issues[0].path[0]} ${error.issues[0].message}`);
  if (!bytes) throw invalid('body/file validation.required');

  const type = await fileTypeFromBuffer(bytes);
  if (!DOCUMENT_TYPES.includes(type?.mime)) throw new ApiError('documentType');
  return { id: data.id, mimeType: type.mime, bytes };
};
