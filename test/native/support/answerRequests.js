import axios from 'axios';

const ACCOUNT = {
  user: { id: 'anna', displayName: 'Anna', email: null, householdId: 'home', role: 'owner' },
  household: {
    id: 'home',
    ownerId: 'anna',
    country: 'DE',
    timeZone: 'Europe/Berlin',
    plan: 'free',
    planExpiresAt: null,
    inviteCode: null,
    inviteExpiresAt: null,
    revision: 1,
    members: [{ id: 'anna', displayName: 'Anna', role: 'owner' }],
  },
};

const NEWCOMER = { user: { ...ACCOUNT.user, householdId: null, role: null }, household: null };

const PAGE = { epoch: 'first', cursor: 1, rejected: [], more: false, remaining: 0, revision: 1 };

const stayOpen = ({ signal }) =>
  new Promise((resolve, reject) => signal?.addEventListener('abort', reject));

/** Answers the app as the server of Anna's household would. Any other request stays open. */
export const answerRequests = (records) => {
  const uploaded = new Map();

  const sync = ({ cursor, changes, wait }) => {
    changes.forEach((change) => uploaded.set(change.id, change));
    return wait ? null : { ...PAGE, records: cursor === 0 ? records : [] };
  };

  const replies = {
    '/account': ({ displayName }) => (displayName ? NEWCOMER : ACCOUNT),
    '/auth/code': () => ({}),
    '/auth/providers': () => ({ providers: [] }),
    '/auth/session': () => ({ ...NEWCOMER, token: 'token' }),
    '/households': () => ACCOUNT,
    '/sync': sync,
  };

  axios.defaults.adapter = async (config) => {
    const data = await (replies[config.url]?.(JSON.parse(config.data ?? '{}')) ?? stayOpen(config));
    return { status: 200, headers: {}, config, data };
  };

  return { uploaded: () => [...uploaded.values()] };
};
