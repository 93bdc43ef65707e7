import { z } from 'zod';

import { defineKind } from '../defineKind.js';
import { instant, recordId } from '../fields.js';

/** The `importId` of a record that Undo removed. Unlike one that a parent deleted, it may return. */
export const UNDONE_IMPORT = 'undone';

const MOST_APPS = 20;

// Each record that an import adds has the batch's id as its `importId`.
const importBatch = defineKind({
  name: 'importBatch',
  fields: {
    apps: z.array(recordId).max(MOST_APPS),
    count: z.int().min(0),
    importedAt: instant,
  },
});

export const importKinds = [importBatch];
