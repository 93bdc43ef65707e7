/**
 * The phone's share sheet. Closing it without sharing is not an error.
 *
 * @typedef {object} Sharing
 * @property {(file: LocalFile) => Promise<void>} shareFile The receiver sees `file.name`.
 * @property {(text: string) => Promise<void>} shareText
 */
