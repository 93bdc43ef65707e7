/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Reports the present state, then every change. Returns the way to unsubscribe.
 */
