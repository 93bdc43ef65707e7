import { ApiError } from '../http/errors.js';
import { BODY_BYTES } from '../http/limits.js';
import { sha256 } from './secrets.js';
import { findCaller, keepSessionAlive, refusalOfToken } from './sessions.js';

const readTokenHash = (request) => {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorised');
  return sha256(token);
};

/**
 * Checks each request before its body is read, and sets `request.caller` to `{userId, householdId}`.
 * A route is for household members unless its `config.access` says otherwise:
 * - `signedIn`: with or without a household
 * - `checkedInQuery`: the route's own statement checks `request.tokenHash`, to save a round trip.
 *   A large body is still read only for a member.
 * - `anyone`
 */
export const guardAccess = (app, database) => {
  app.decorateRequest('tokenHash', null);
  app.decorateRequest('caller', null);

  app.addHook('preParsing', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'anyone' || request.is404) return;

    request.tokenHash = readTokenHash(request);
    if (access === 'checkedInQuery' && request.headers['content-length'] <= BODY_BYTES) return;

    const caller = await findCaller(database, request.tokenHash);
    if (!caller) throw await refusalOfToken(database, request.tokenHash);
    if (access !== 'signedIn' && !caller.householdId) throw new ApiError('notAMember');

    await keepSessionAlive(database, request.tokenHash, caller.sessionExpiresAt);
    request.caller = caller;
  });
};
