export const createBillingApi = (client, session) => ({
  canVerify: async () => (await client.get('/billing')).canVerify,
  redeem: async (receipt) =>
    session.adoptAccount(await client.post('/billing/receipts', { receipt })),
});
