/**
 * A running breastfeed. The lock screen counts on by itself: it shows `elapsedMs` plus the time
 * since `runningSince`.
 *
 * @typedef {object} LiveFeed
 * @property {string} id
 * @property {string} childName
 * @property {'left' | 'right'} side
 * @property {number} elapsedMs
 * @property {number | null} runningSince Null while paused.
 */

/**
 * @typedef {object} LiveActivity
 * @property {(feeds: LiveFeed[]) => Promise<void>} update Shows these feeds and ends all others.
 */
