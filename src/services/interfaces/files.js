/**
 * A file as every service takes and gives it. `uri` suits `<Image>`, but must never be stored:
 * iOS moves an app's folders. Store the name of a kept file, and `find` it again.
 *
 * @typedef {{uri: string, name: string, mimeType: string, size: number}} LocalFile
 */

/**
 * A name has no folders, and ends in the extension of its type, such as `report.pdf`.
 *
 * @typedef {object} Files
 * @property {(name: string, bytes: Uint8Array, mimeType: string) => Promise<LocalFile>} write
 *   Makes a temporary file, to share or to keep.
 * @property {(name: string, file: LocalFile) => Promise<LocalFile>} keep
 *   Stores a copy that survives restarts, in place of any with that name.
 * @property {(name: string) => Promise<LocalFile | null>} find A kept file.
 * @property {() => Promise<string[]>} list The names of all kept files.
 * @property {(name: string) => Promise<void>} remove Does nothing if there is no such kept file.
 * @property {(file: LocalFile) => Promise<void>} discard
 *   Removes a temporary or picked file, never the user's original. Never rejects.
 * @property {() => Promise<void>} clearTemporary Never fails.
 * @property {() => Promise<void>} clear Removes every kept and temporary file.
 * @property {(file: LocalFile) => Promise<Uint8Array>} readBytes
 * @property {(file: LocalFile) => Promise<object>} formPart For `FormData.append('file', part)`.
 */
