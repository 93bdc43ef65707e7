import { createApiClient } from '../api/apiClient.js';
import { createObservable } from '../observable.js';
import { createQueue } from '../queue.js';
import { wipeFormerHouseholds, wipeUser } from '../store/storageKeys.js';
import { createLastAccount } from './lastAccount.js';
import { openWorkspace } from './workspace.js';

export { ACCOUNT_KEY } from './lastAccount.js';
export const TOKEN_KEY = 'session';

const DEVICE_ID_LENGTH = 8;

const ownerOf = ({ user, household }) => ({ userId: user.id, householdId: household?.id });

/** Who is signed in on this phone, and their open workspace. Starts without a connection. */
export const openSession = async ({ apiUrl, storage, secrets, createId, now }) => {
  const state = createObservable({ account: null, workspace: null, wasExpired: false });
  const lastAccount = createLastAccount(storage);
  // It only breaks ties between edits, so each launch can have its own.
  const deviceId = createId().slice(0, DEVICE_ID_LENGTH);
  let token = await secrets.get(TOKEN_KEY);
  // It stays open when the session expires, since a full phone has entries nowhere else.
  let workspace = null;

  // Changes of user or household wait for each other, since each closes what the last opened.
  const inTurn = createQueue();

  const closeWorkspace = async () => {
    await workspace?.close();
    workspace = null;
  };

  const showSignedOut = ({ wasExpired }) => {
    token = null;
    workspace?.sync.stop();
    state.update({ account: null, workspace: null, wasExpired });
  };

  const forgetSignIn = async () => {
    await secrets.remove(TOKEN_KEY);
    await lastAccount.forget();
  };

  const forgetUser = async (userId) => {
    showSignedOut({ wasExpired: false });
    await closeWorkspace();
    // In this order, a phone that starts signed out has none of the records left.
    await wipeUser(storage, userId).finally(forgetSignIn);
  };

  /** Unless the account is gone, its records stay, so that the queue goes up after signing in again. */
  const expire = (refusedToken, reason) =>
    inTurn(async () => {
      if (token !== refusedToken) return;
      const { account } = state.get();
      if (account && reason === 'accountDeleted') return forgetUser(account.user.id);

      showSignedOut({ wasExpired: true });
      await forgetSignIn();
    });

  const client = createApiClient({ apiUrl, getToken: () => token, onUnauthorised: expire });

  const show = async (account) => {
    if (account.household) {
      workspace ??= await openWorkspace({
        ...ownerOf(account),
        client,
        storage,
        deviceId,
        createId,
        now,
        beforeWrite: lastAccount.flush,
        onRemoved: refresh,
        onRevision: (revision) => {
          if (revision !== state.get().account?.household?.revision) refresh();
        },
      });
    }
    state.update({ account, workspace, wasExpired: false });
  };

  /** Only the server's word wipes a household: the stored account may be out of date. */
  const adopt = async ({ user, household }) => {
    const account = { user, household };
    if (!token || JSON.stringify(account) === JSON.stringify(state.get().account)) return;

    if (!workspace?.belongsTo(ownerOf(account))) await closeWorkspace();
    await wipeFormerHouseholds(storage, ownerOf(account));
    await lastAccount.remember(account);
    await show(account);
  };

  /** A failure leaves the last known account in place, and the next sync asks again. */
  const refresh = async () => {
    const known = state.get().account;
    const adoptUnlessOvertaken = async (reply) => {
      if (state.get().account === known) await adopt(reply);
      else refresh();
    };

    if (!token) return;
    await Promise.allSettled([
      client.get('/account').then((reply) => inTurn(() => adoptUnlessOvertaken(reply))),
    ]);
  };

  const lastKnown = token && (await lastAccount.read());
  if (lastKnown) await show(lastKnown);
  const refreshing = refresh();
  if (!lastKnown) await refreshing;

  return {
    state,
    client,
    refresh,

    /** Takes the account from a reply, unless that was meant for a user who has since left. */
    adoptAccount: (account) =>
      inTurn(async () => {
        if (account.user.id === state.get().account?.user.id) await adopt(account);
      }),

    begin: ({ token: newToken, ...account }) =>
      inTurn(async () => {
        // First, so that no restart can find this token beside another user's account.
        await lastAccount.forget();
        await secrets.set(TOKEN_KEY, newToken);
        token = newToken;
        await adopt(account);
      }),

    /** Ends the session and removes the user's records from this phone. */
    forgetUser: (userId) => inTurn(() => forgetUser(userId)),
  };
};
