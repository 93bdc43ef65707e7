/**
 * Each call rejects when the phone has no app for it.
 *
 * @typedef {object} Links
 * @property {(number: string) => Promise<void>} call Opens the dialler. Takes a number as written.
 * @property {(url: string) => Promise<void>} open
 * @property {() => Promise<void>} openSettings Opens the phone's permission settings for this app.
 */
