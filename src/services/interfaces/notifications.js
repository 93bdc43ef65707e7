/**
 * Reminders that the phone shows by itself.
 *
 * @typedef {object} NotificationService
 * @property {(id: string, date: Date, text: string, target?: object) => Promise<void>} schedule
 *   Replaces any reminder with the same id. `target` is JSON that `onOpen` hands back.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<{id: string, date: Date, text: string, target?: object}[]>} scheduled
 *   The reminders that are still to come.
 * @property {() => Promise<Permission>} permission Never shows a prompt.
 * @property {() => Promise<Permission>} requestPermission
 * @property {(listener: (target: object) => void) => () => void} onOpen
 *   Reports each tapped reminder that has a target, including one that started the app.
 */
