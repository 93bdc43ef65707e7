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

const PAGE = { epoch: 'first', cursor: 1, rejected: [], more: false, remaining: 0, revision: 1 };

const NEVER = new Promise(() => {});

/** Answers the app as the server of Anna's household would. Any other request stays open. */
export const answerRequests = (records) => {
  const replies = {
    '/account': () => ACCOUNT,
    '/auth/providers': () => ({ providers: [] }),
    '/sync': ({ cursor }) => (cursor === 0 ? { ...PAGE, records } : NEVER),
  };

  axios.defaults.adapter = async (config) => {
    const data = await (replies[config.url]?.(JSON.parse(config.data ?? '{}')) ?? NEVER);
    return { status: 200, headers: {}, config, data };
  };
};
