import { z } from 'zod';

import { defineKind } from '../defineKind.js';
import { instant, recordId, requiredText } from '../fields.js';

export const DOCUMENT_CATEGORIES = ['checkupBook', 'finding', 'certificate', 'other'];
export const DOCUMENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];
export const DOCUMENT_MAX_MEGABYTES = 10;
export const DOCUMENT_MAX_BYTES = DOCUMENT_MAX_MEGABYTES * 1024 * 1024;

export const documentTitle = requiredText(120);

export const isPdf = ({ mimeType }) => mimeType === 'application/pdf';

const storedDocument = defineKind({
  name: 'document',
  fields: {
    childId: recordId,
    title: documentTitle,
    category: z.enum(DOCUMENT_CATEGORIES),
    mimeType: z.enum(DOCUMENT_TYPES),
    // Empty until the file has been uploaded.
    remoteId: recordId.nullish(),
    createdAt: instant,
  },
});

export const documentKinds = [storedDocument];
