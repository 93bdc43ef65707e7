import { randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { recordKinds, supersedes } from '../../rules/records/index.js';
import { POLL_INTERVAL, RECORDS_PER_PAGE } from '../../rules/sync/limits.js';
import { handleError } from '../../server/http/errorHandler.js';
import { ApiError } from '../../server/http/errors.js';
import { SYNC_BODY_BYTES } from '../../server/http/limits.js';
import { syncRequest } from '../../server/sync/schemas.js';
import { sortChanges } from '../../server/sync/sortChanges.js';
import { createWaitingRoom } from '../../server/sync/waitingRoom.js';
import { createCaller } from '../support/apiCaller.js';

/** Stores the changes that win, and returns the rows that beat the others. */
const store = (household, userId, changes) =>
  changes.flatMap((record) => {
    const onlyFor = recordKinds.get(record.kind).isPrivate ? userId : null;
    const key = [onlyFor, record.kind, record.id].join('/');
    const held = household.rows.get(key);
    if (held && !supersedes(record, held.record)) {
      return supersedes(held.record, record) ? [held] : [];
    }

    household.cursor += 1;
    household.rows.set(key, { record, onlyFor, seq: household.cursor });
    return [];
  });

const readPage = (household, userId, since) =>
  [...household.rows.values()]
    .filter(({ seq, onlyFor }) => seq > since && (onlyFor ?? userId) === userId)
    .sort((a, b) => a.seq - b.seq)
    .slice(0, RECORDS_PER_PAGE);

/**
 * POST /sync in memory, on loopback. `setFault` takes 'timeout' (no answer), 'serverError' (500),
 * 'lostReply' (the changes are stored, then the connection drops) or null.
 */
export const startMemorySyncServer = async () => {
  const membersByAuthorization = new Map();
  const room = createWaitingRoom();
  let epoch = randomUUID();
  let fault = null;

  const sync = async ({ household, userId }, body) => {
    const isInStep = body.epoch === epoch && body.cursor <= household.cursor;
    const since = isInStep ? body.cursor : 0;

    const { accepted, rejected } = sortChanges(body.changes, Date.now());
    const winners = store(household, userId, accepted);
    if (accepted.length > 0) room.wake(household.id);

    if (body.wait && body.changes.length === 0 && isInStep && since === household.cursor) {
      const watcher = room.enter(household.id, POLL_INTERVAL);
      await watcher.nextChange();
      watcher.end();
    }

    const page = readPage(household, userId, since);
    const cursor = page.length === RECORDS_PER_PAGE ? page.at(-1).seq : household.cursor;
    const remaining = household.cursor - cursor;
    const records = [...new Set([...page, ...winners])].map(({ record }) => record);
    return { epoch, cursor, records, rejected, more: remaining > 0, remaining, revision: 1 };
  };

  const app = Fastify({ bodyLimit: SYNC_BODY_BYTES, forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.addHook('preClose', async () => room.close());

  app.post('/sync', { schema: { body: syncRequest } }, async ({ headers, body }, reply) => {
    if (fault === 'timeout') return reply.hijack();
    if (fault === 'serverError') throw new ApiError('serverError');

    const member = membersByAuthorization.get(headers.authorization);
    if (!member) throw new ApiError('unauthorised');
    if (body.householdId && body.householdId !== member.household.id) {
      throw new ApiError('notAMember');
    }

    const answer = await sync(member, body);
    if (fault === 'lostReply') reply.raw.destroy();
    return answer;
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const addMember = (household) => {
    const [userId, token] = [randomUUID(), randomUUID()];
    membersByAuthorization.set(`Bearer ${token}`, { household, userId });
    return { ...createCaller(url, token), id: userId };
  };

  return {
    url,
    createFamily: async () => {
      const household = { id: randomUUID(), cursor: 0, rows: new Map() };
      return {
        owner: addMember(household),
        partner: addMember(household),
        householdId: household.id,
      };
    },
    startNewEpoch: async () => (epoch = randomUUID()),
    setFault: (value) => (fault = value),
    close: () => app.close(),
  };
};
