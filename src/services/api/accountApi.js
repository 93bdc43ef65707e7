/** Sign-in, account and household calls. Each brings the session up to date with the reply. */
export const createAccountApi = (client, session) => {
  const ownId = () => session.state.get().account.user.id;

  const changeAccount = async (request) => session.adoptAccount(await request);

  const leaveThisPhone = async (request) => {
    const userId = ownId();
    await request;
    await session.forgetUser(userId);
  };

  const removeMember = (userId) => changeAccount(client.delete(`/households/members/${userId}`));

  return {
    listProviders: async () => (await client.get('/auth/providers')).providers,
    providerStartUrl: (provider) => client.getUri({ url: `/auth/${provider}/start` }),
    requestCode: (email) => client.post('/auth/code', { email }),
    signIn: async (proof) => session.begin(await client.post('/auth/session', proof)),
    // Signing out must work offline too. The token is then forgotten here, and expires there.
    signOut: () => leaveThisPhone(Promise.allSettled([client.delete('/auth/session')])),
    signOutEverywhere: () => leaveThisPhone(client.delete('/auth/sessions')),
    deleteAccount: () => leaveThisPhone(client.post('/account/delete', {})),
    rename: (displayName) => changeAccount(client.patch('/account', { displayName })),

    createHousehold: (place) => changeAccount(client.post('/households', place)),
    updateHousehold: (place) => changeAccount(client.patch('/households', place)),
    deleteHousehold: () => changeAccount(client.delete('/households')),
    joinHousehold: (inviteCode) => changeAccount(client.post('/households/join', { inviteCode })),
    renewInvite: () => changeAccount(client.post('/households/invite', {})),
    transferOwnership: (userId) => changeAccount(client.post('/households/owner', { userId })),
    removeMember,
    leaveHousehold: () => removeMember(ownId()),
  };
};
