// Makes users and households through the real API. A `server` is `{apiUrl, readMail}`.
import { MOST_CHANGES_PER_SYNC } from '../../rules/sync/limits.js';

/** Resolves to the reply's body, and throws on a refusal. */
export const callApi = async ({ apiUrl, token }, method, path, body) => {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
};

export const readSignInCode = async ({ readMail }, email) => {
  const { text } = (await readMail()).find(({ to }) => to === email);
  return text.match(/\d{6}/)[0];
};

export const signIn = async (server, email) => {
  await callApi(server, 'POST', '/auth/code', { email });
  const code = await readSignInCode(server, email);
  return callApi(server, 'POST', '/auth/session', { provider: 'email', email, code });
};

/** A signed-in user, whose `call(method, path, body)` uses the API in their name. */
export const signInParent = async (server, { name, email }) => {
  const { token, user, household } = await signIn(server, email);
  const call = (...request) => callApi({ ...server, token }, ...request);
  if (name && !user.displayName) await call('PATCH', '/account', { displayName: name });
  return { id: user.id, name, email, token, hasHousehold: Boolean(household), call };
};

export const foundHousehold = async ([owner, partner], place) => {
  const { household } = await owner.call('POST', '/households', place);
  await partner?.call('POST', '/households/join', { inviteCode: household.inviteCode });
  return household;
};

export const uploadRecords = async (parent, records) => {
  let position = { epoch: null, cursor: 0 };
  for (let start = 0; start < records.length; start += MOST_CHANGES_PER_SYNC) {
    const changes = records.slice(start, start + MOST_CHANGES_PER_SYNC);
    const { epoch, cursor, rejected } = await parent.call('POST', '/sync', {
      ...position,
      changes,
    });
    if (rejected.length > 0) throw new Error(`The server rejected ${JSON.stringify(rejected[0])}`);
    position = { epoch, cursor };
  }
};

export const downloadRecords = async (parent) => {
  const records = [];
  let page = { epoch: null, cursor: 0, more: true };
  while (page.more) {
    page = await parent.call('POST', '/sync', {
      epoch: page.epoch,
      cursor: page.cursor,
      changes: [],
    });
    records.push(...page.records);
  }
  return records;
};
