export const createAskApi = (client) => ({
  ask: (request) => client.post('/ask', request),
  readQuota: async () => (await client.get('/ask/quota')).quota,
});
