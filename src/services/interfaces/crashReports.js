/**
 * Unhandled errors are reported without any call. A report holds the error's class and stack, and
 * the versions of app and phone: never its message, nor anything that a user typed.
 *
 * @typedef {object} CrashReports
 * @property {(error: Error) => void} report For an error that an error boundary caught.
 */
