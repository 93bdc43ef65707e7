// The app's session, store and sync engine together, talking to a server over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { getAdapter } from 'axios';

import { findOrCreateUser } from '../../../server/accounts/queries.js';
import { startSession } from '../../../server/auth/sessions.js';
import { createAccountApi } from '../../../src/services/api/accountApi.js';
import { openSession, TOKEN_KEY } from '../../../src/services/session/index.js';
import { createMemoryStorage } from '../../standIns/memoryStorage.js';
import { createCaller } from '../../support/apiCaller.js';
import { BERLIN } from '../../support/apiServer.js';
import { newEmail } from '../../support/emails.js';

// No request to this leaves the process.
const NO_NETWORK = 'offline://';

const overHttp = getAdapter('http');

/** Resolves once the server has answered `request`. The app hears nothing until it is told to. */
const holdReply = ({ defaults }, request) =>
  new Promise((onAnswered) => {
    defaults.adapter = async (config) => {
      defaults.adapter = overHttp;
      const reply = overHttp(config);
      await Promise.allSettled([reply]);

      return new Promise((passOn) => {
        const endWith = async (outcome) => {
          passOn(outcome);
          const [{ reason }] = await finished;
          if (reason && reason.name !== 'ApiError') throw reason;
        };
        onAnswered({
          deliver: () => endWith(reply),
          lose: () => endWith(Promise.reject(new Error('The connection dropped'))),
        });
      });
    };
    const finished = Promise.allSettled([request()]);
  });

/** A caller with a session of its own, without waiting for a code by mail. */
export const newLogin = async ({ database, url }, user) => {
  const id = user?.id ?? (await findOrCreateUser(database, newEmail()));
  return { id, ...createCaller(url, await startSession(database, id)) };
};

export const newFamily = async (api) => {
  const [owner, partner] = await Promise.all([newLogin(api), newLogin(api)]);
  const { household } = (await owner.post('/households', BERLIN)).body;
  await partner.post('/households/join', { inviteCode: household.inviteCode });
  return { owner, partner, householdId: household.id };
};

/** Without an `api`, the phone is offline. */
export const createPhone = async (api, options = {}) => {
  const { createId = randomUUID, now } = options;
  const phone = {
    storage: options.storage ?? createMemoryStorage(),
    get state() {
      return phone.session.state.get();
    },
    get store() {
      return phone.state.workspace.store;
    },

    /** Starts the app from what is stored. It starts offline, so that only the test makes requests. */
    restart: async ({ isOffline = false, apiUrl = api?.url ?? NO_NETWORK } = {}) => {
      const storage = phone.storage.afterRestart();
      const parts = { storage, secrets: storage.secrets, createId, now };
      phone.storage = storage;
      phone.session = await openSession({ ...parts, apiUrl: NO_NETWORK });
      phone.account = createAccountApi(phone.session.client, phone.session);
      if (!isOffline) phone.session.client.defaults.baseURL = apiUrl;
    },

    signIn: async (login) => {
      const { body: account } = await login.get('/account');
      await phone.session.begin({ token: login.token, ...account });
    },

    exchange: () => phone.state.workspace.sync.exchange(),

    syncFully: async () => {
      const { isIdle } = await phone.exchange();
      if (!isIdle || phone.store.pendingCount() > 0) await phone.syncFully();
    },

    holdReplyTo: (request) => holdReply(phone.session.client, request),

    /** Ends the phone's session on the server, and lets the phone find out. */
    expire: async () => {
      const token = await phone.storage.secrets.get(TOKEN_KEY);
      await createCaller(api.url, token).delete('/auth/session');
      await assert.rejects(phone.exchange(), { status: 401 });
      await setImmediate();
    },
  };

  await phone.restart();
  return phone;
};

export const signedInPhone = async (api, login, options) => {
  const phone = await createPhone(api, options);
  await phone.signIn(login);
  await phone.syncFully();
  return phone;
};
