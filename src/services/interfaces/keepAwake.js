/**
 * @typedef {object} KeepAwake
 * @property {() => () => void} hold Keeps the screen on until the returned function is called.
 */
