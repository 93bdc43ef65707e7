export const MEGABYTE = 1024 * 1024;

export const MOST_ROWS = 150_000;
export const MOST_FILES = 50;
export const MOST_CHILDREN = 30;

/** All the CSV and JSON of one import, once unpacked. */
export const MOST_TEXT_MEGABYTES = 50;

// A phone holds an archive in memory. Whatever an export may hold, an import must take.
export const MOST_DOCUMENT_MEGABYTES = 200;
export const MOST_ARCHIVE_MEGABYTES = MOST_DOCUMENT_MEGABYTES + MOST_TEXT_MEGABYTES;

/** How much of a skipped row is shown. */
export const QUOTED_LENGTH = 160;
