import { randomUUID } from 'expo-crypto';

import { writeReceipt } from '../../receipts.js';
import { phoneState } from '../phoneState.js';

const PLAN = { id: 'plus.monthly', price: '€4.99', period: 'month' };

/** @type {Billing} */
export const billing = {
  getPlans: async () => [PLAN],

  purchase: async (planId) => {
    const receipt = writeReceipt({ purchaseId: randomUUID(), planId });
    await phoneState.set({ receipt });
    return { receipt };
  },

  restore: async () => {
    const { receipt } = phoneState.get();
    return receipt ? { receipt } : null;
  },
};
