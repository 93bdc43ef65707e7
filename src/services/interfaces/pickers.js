/**
 * @typedef {object} Pickers
 * @property {() => Promise<Permission>} requestCameraPermission
 * @property {() => Promise<LocalFile | null>} takePhoto Null when cancelled. Needs the permission.
 * @property {() => Promise<LocalFile | null>} pickPhoto From the photo library. Null when cancelled.
 * @property {(options?: {mimeTypes?: string[], multiple?: boolean}) => Promise<LocalFile[]>} pickFiles
 *   Empty when cancelled.
 */
