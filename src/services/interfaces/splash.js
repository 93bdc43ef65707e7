/**
 * @typedef {object} Splash
 * @property {() => void} hide The launch screen stays until this is called. Safe to repeat.
 */
