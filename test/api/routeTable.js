// Every route: a sound request for it, and the status that each kind of caller gets.
import { BERLIN } from '../support/apiServer.js';
import { newEmail } from '../support/emails.js';
import { askRequest } from '../support/questions.js';
import { bottleRecord, documentRecord } from '../support/syncRecords.js';
import { uploadForm } from './helpers.js';

/** A stranger is signed in and owns another household. */
export const CALLERS = ['signedOut', 'stranger', 'removed', 'member', 'owner'];

const everyone = (status) => CALLERS.map(() => status);
const signedIn = (status) => [401, status, status, status, status];
// These routes act on the caller's own household, which for the stranger is another one.
const OWN_HOUSEHOLD = [401, 200, 403, 200, 200];
const NO_HOUSEHOLD_YET = [401, 409, 200, 409, 409];

/** `request` is given `{householdId, memberId, inviteCode, remoteId}`. */
export const ROUTES = {
  'GET /health': { statuses: everyone(200) },
  'GET /auth/providers': { statuses: everyone(200) },
  'POST /auth/code': { statuses: everyone(204), request: () => ({ body: { email: newEmail() } }) },
  'POST /auth/session': {
    statuses: everyone(400),
    request: () => ({ body: { provider: 'email', email: newEmail(), code: '123456' } }),
  },
  'GET /auth/:provider/start': {
    statuses: everyone(303),
    request: () => ({
      params: { provider: 'google' },
      query: {
        redirect_uri: 'lullwren://sign-in',
        state: 'state',
        code_challenge: 'c'.repeat(43),
        code_challenge_method: 'S256',
      },
    }),
  },
  'GET /auth/:provider/callback': {
    statuses: everyone(400),
    request: () => ({ params: { provider: 'google' }, query: { state: 'unknown', code: 'code' } }),
  },
  'POST /auth/:provider/callback': {
    statuses: everyone(400),
    request: () => ({
      params: { provider: 'apple' },
      body: new URLSearchParams({ state: 'unknown', code: 'code' }),
    }),
  },
  'DELETE /auth/session': { statuses: signedIn(204) },
  'DELETE /auth/sessions': { statuses: signedIn(204) },

  'GET /account': { statuses: signedIn(200) },
  'PATCH /account': { statuses: signedIn(200), request: () => ({ body: { displayName: 'Mara' } }) },
  'POST /account/delete': { statuses: signedIn(204) },

  'POST /households': { statuses: NO_HOUSEHOLD_YET, request: () => ({ body: BERLIN }) },
  'POST /households/join': {
    statuses: NO_HOUSEHOLD_YET,
    request: ({ inviteCode }) => ({ body: { inviteCode } }),
  },
  'PATCH /households': {
    statuses: OWN_HOUSEHOLD,
    request: () => ({ body: { country: 'IE', timeZone: 'Europe/Dublin' } }),
  },
  'POST /households/invite': { statuses: OWN_HOUSEHOLD },
  'DELETE /households': { statuses: [401, 200, 403, 403, 200] },
  'POST /households/owner': {
    statuses: [401, 404, 403, 403, 200],
    request: ({ memberId }) => ({ body: { userId: memberId } }),
  },
  'DELETE /households/members/:id': {
    statuses: [401, 404, 403, 403, 200],
    request: ({ memberId }) => ({ params: { id: memberId } }),
  },

  'POST /sync': {
    statuses: [401, 403, 403, 200, 200],
    request: ({ householdId }) => ({
      body: { epoch: null, cursor: 0, changes: [bottleRecord()], householdId, wait: false },
    }),
  },
  'POST /documents': {
    statuses: OWN_HOUSEHOLD,
    request: () => ({ body: uploadForm(documentRecord()) }),
  },
  'GET /documents/:remoteId': {
    statuses: [401, 404, 403, 200, 200],
    request: ({ remoteId }) => ({ params: { remoteId } }),
  },

  'POST /ask': { statuses: OWN_HOUSEHOLD, request: () => ({ body: askRequest() }) },
  'GET /ask/quota': { statuses: OWN_HOUSEHOLD },
  'GET /billing': { statuses: OWN_HOUSEHOLD },
  // These servers are handed no purchase verifier.
  'POST /billing/receipts': {
    statuses: [401, 404, 403, 404, 404],
    request: () => ({ body: { receipt: 'receipt' } }),
  },
};

export const callRoute = (caller, route, { params, query, body, headers } = {}) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/, (match, name) => params[name]);
  return caller.send(method, query ? `${path}?${new URLSearchParams(query)}` : path, body, headers);
};
