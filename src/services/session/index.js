import { createApiClient } from '../api/apiClient.js';
import { createObservable } from '../observable.js';
import { wipeFormerHouseholds, wipeUser } from '../store/storageKeys.js';
import { readJson, writeJson } from '../storedJson.js';
import { openWorkspace } from './workspace.js';

export const TOKEN_KEY = 'session';
export const ACCOUNT_KEY = 'account';

const DEVICE_ID_LENGTH = 8;

/** Who is signed in on this phone, and their open workspace. Starts without a connection. */
export const openSession = async ({ apiUrl, storage, secrets, createId }) => {
  const state = createObservable({ account: null, workspace: null, wasExpired: false });
  // It only breaks ties between edits, so each launch can have its own.
  const deviceId = createId().slice(0, DEVICE_ID_LENGTH);
  let token = await secrets.get(TOKEN_KEY);
  let lastChange = Promise.resolve();

  /** Changes of user or household wait for each other, since each closes what the last opened. */
  const inTurn = (change) => {
    const result = lastChange.then(change);
    lastChange = Promise.allSettled([result]);
    return result;
  };

  const end = async ({ wasExpired }) => {
    const { workspace } = state.get();
    token = null;
    state.update({ account: null, workspace: null, wasExpired });
    await workspace?.close();
    await secrets.remove(TOKEN_KEY);
    await storage.removeItem(ACCOUNT_KEY);
  };

  const client = createApiClient({
    apiUrl,
    getToken: () => token,
    // The records stay, so that the same user's queue goes up after signing in again.
    onUnauthorised: () => inTurn(() => end({ wasExpired: true })),
  });

  const workspaceFor = async (owner) => {
    const { workspace } = state.get();
    if (workspace?.belongsTo(owner)) return workspace;

    await workspace?.close();
    await wipeFormerHouseholds(storage, owner);
    if (!owner.householdId) return null;

    return openWorkspace({
      ...owner,
      client,
      storage,
      deviceId,
      createId,
      onRemoved: refresh,
      onRevision: (revision) => {
        if (revision !== state.get().account?.household?.revision) refresh();
      },
    });
  };

  const show = async (account) => {
    const owner = { userId: account.user.id, householdId: account.household?.id };
    state.update({ account, workspace: await workspaceFor(owner), wasExpired: false });
  };

  const adoptAccount = ({ user, household }) =>
    inTurn(async () => {
      const account = { user, household };
      if (!token || JSON.stringify(account) === JSON.stringify(state.get().account)) return;
      await show(account);
      await writeJson(storage, ACCOUNT_KEY, account);
    });

  /** A failure leaves the last known account in place, and the next sync asks again. */
  const refresh = () => Promise.allSettled([client.get('/account').then(adoptAccount)]);

  if (token) {
    const lastKnown = await readJson(storage, ACCOUNT_KEY);
    if (lastKnown?.user) await show(lastKnown);
    const refreshing = refresh();
    if (!lastKnown?.user) await refreshing;
  }

  return {
    state,
    client,
    adoptAccount,
    refresh,

    begin: async ({ token: newToken, ...account }) => {
      await inTurn(async () => {
        await secrets.set(TOKEN_KEY, newToken);
        token = newToken;
      });
      await adoptAccount(account);
    },

    /** Ends the session and removes the user's records from this phone. */
    forgetUser: (userId) =>
      inTurn(async () => {
        await end({ wasExpired: false });
        await wipeUser(storage, userId);
      }),
  };
};
