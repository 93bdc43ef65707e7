// Receipts of the local app store: written by its billing service, and read by the dev server.
import { DAY } from '../rules/time/index.js';

const RECEIPT = /^local-receipt:(?<planId>[\w.]+):(?<purchaseId>[\w-]+)$/;
const RENEWS_FOR = 30 * DAY;

export const writeReceipt = ({ planId, purchaseId }) => `local-receipt:${planId}:${purchaseId}`;

export const purchaseVerifier = {
  verify: async (receipt) => {
    const purchase = RECEIPT.exec(receipt)?.groups;
    return purchase ? { ...purchase, expiresAt: Date.now() + RENEWS_FOR } : null;
  },
};
