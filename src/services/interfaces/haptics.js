/**
 * Neither call ever fails.
 *
 * @typedef {object} Haptics
 * @property {() => void} tap
 * @property {() => void} success
 */
