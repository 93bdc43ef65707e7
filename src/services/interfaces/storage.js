/**
 * Text by key, kept across restarts. A write rejects when the phone is full.
 *
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keys: string[]) => Promise<void>} multiRemove
 * @property {() => Promise<string[]>} getAllKeys
 */
