/**
 * The phone owner's health profile.
 *
 * @typedef {object} HealthStore
 * @property {() => Promise<Permission>} permission Never shows a prompt.
 * @property {() => Promise<Permission>} requestPermission
 * @property {(sample: {id: string, date: string, weightG?: number, lengthMm?: number}) => Promise<void>} write
 *   Replaces any sample with the same id. Rejects without the permission.
 * @property {(id: string) => Promise<void>} remove
 */
