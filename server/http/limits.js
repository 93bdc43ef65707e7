export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const BODY_BYTES = 64 * KILOBYTE;
export const SYNC_BODY_BYTES = 4 * MEGABYTE;
export const HOUSEHOLD_DOCUMENT_BYTES = 1024 * MEGABYTE;
