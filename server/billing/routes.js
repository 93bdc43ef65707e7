import { z } from 'zod';

import { requiredText } from '../../rules/records/fields.js';
import { HOUR } from '../../rules/time/index.js';
import { accountSchema } from '../accounts/schemas.js';
import { spendAttempt } from '../attempts/counters.js';
import { redeemReceipt } from './purchases.js';

const RECEIPT_LENGTH = 32_000;
const RECEIPTS = { action: 'receipt', most: 30, period: HOUR, refusal: 'rateLimited' };

export const billingRoutes = async (app, services) => {
  app.get('/billing', {
    schema: {
      summary: 'Whether this server can verify a purchase. Ask before taking any money',
      response: { 200: z.object({ canVerify: z.boolean() }) },
    },
    handler: async () => ({ canVerify: Boolean(services.purchaseVerifier) }),
  });

  app.post('/billing/receipts', {
    preHandler: ({ caller }) => spendAttempt(services.database, RECEIPTS, caller.userId),
    schema: {
      summary: 'Get Plus for the household with a new or restored purchase',
      body: z.object({ receipt: requiredText(RECEIPT_LENGTH) }),
      response: { 200: accountSchema },
    },
    handler: ({ caller, body }) => redeemReceipt(services, caller, body.receipt),
  });
};
