/**
 * Short texts in the phone's keychain. A key holds only letters, digits, ".", "-" and "_".
 *
 * @typedef {object} Secrets
 * @property {(key: string) => Promise<string | null>} get
 * @property {(key: string, value: string) => Promise<void>} set
 * @property {(key: string) => Promise<void>} remove
 */
