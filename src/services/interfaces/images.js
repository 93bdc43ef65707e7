/**
 * @typedef {object} Images
 * @property {(image: LocalFile, longestSide: number) => Promise<LocalFile>} scaleDown
 *   A temporary, upright JPEG of at most that many pixels a side, for uploads and thumbnails. It is
 *   always drawn anew, so it holds no location or other metadata. Rejects what is not a picture.
 */
