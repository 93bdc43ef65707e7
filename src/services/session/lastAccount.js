import { readJson, writeJson } from '../storedJson.js';

export const ACCOUNT_KEY = 'account';

/** The account as the server last gave it, by which the app finds its records when offline. */
export const createLastAccount = (storage) => {
  let unstored = null;

  const flush = async () => {
    const account = unstored;
    if (account) await writeJson(storage, ACCOUNT_KEY, account);
    if (unstored === account) unstored = null;
  };

  return {
    flush,

    read: async () => {
      const account = await readJson(storage, ACCOUNT_KEY);
      return account?.user?.id ? account : null;
    },

    /** Never rejects, since a full phone must still sign in. `flush` tries again. */
    remember: (account) => {
      unstored = account;
      return Promise.allSettled([flush()]);
    },

    forget: () => {
      unstored = null;
      return storage.removeItem(ACCOUNT_KEY);
    },
  };
};
