/**
 * The app store's billing. A receipt is opaque text: the server verifies it and sets the plan.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{id: string, price: string, period: 'month' | 'year'}[]>} getPlans
 *   `price` is as the store words it, such as "€4.99".
 * @property {(planId: string) => Promise<{receipt: string} | null>} purchase Null when cancelled.
 * @property {() => Promise<{receipt: string} | null>} restore Null when nothing was bought.
 */
