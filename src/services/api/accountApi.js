/** Sign-in, account and household calls. Each brings the session up to date with the reply. */
export const createAccountApi = (client, session) => {
  const changeAccount = async (request) => session.adoptAccount(await request);

  const leaveThisPhone = async (request) => {
    const { user } = session.state.get().account;
    await request;
    await session.forgetUser(user.id);
  };

  return {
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
    removeMember: (userId) => changeAccount(client.delete(`/households/members/${userId}`)),
  };
};
