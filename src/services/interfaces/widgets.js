/**
 * @typedef {object} Glance What a widget shows of one baby. Instants are epoch milliseconds.
 * @property {string} childId
 * @property {string} childName
 * @property {{startAt: number, type: 'breast' | 'bottle', side?: string, amountMl?: number} | null} lastFeed
 * @property {{windowStart: number, windowEnd: number} | null} nextFeed
 */

/**
 * The widgets on the home screen and the lock screen.
 *
 * @typedef {object} Widgets
 * @property {(glances: Glance[]) => Promise<void>} update An empty list clears them.
 */
