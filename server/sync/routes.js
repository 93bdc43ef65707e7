import { SYNC_BODY_BYTES } from '../http/limits.js';
import { createChangeFeed } from './changeFeed.js';
import { createIdlePages, exchange, waitForNews } from './exchange.js';
import { syncReply, syncRequest } from './schemas.js';
import { rejectForRoom, sortChanges } from './sortChanges.js';

/** Records leave the database as JSON text, and go into the reply without being parsed. */
const toReplyJson = ({ epoch, cursor, remaining, revision, recordsJson }, rejected) => {
  const rest = JSON.stringify({
    epoch,
    cursor,
    rejected,
    more: remaining > 0,
    remaining,
    revision,
  });
  return `{"records":[${recordsJson}],${rest.slice(1)}`;
};

export const syncRoutes = async (app, { database, settings }) => {
  const feed = createChangeFeed({ database, settings, log: app.log });
  app.addHook('onListen', feed.open);
  app.addHook('preClose', async () => feed.releaseWaiting());
  app.addHook('onClose', feed.close);
  const context = { database, feed, idlePages: createIdlePages(database) };

  app.post('/sync', {
    config: { access: 'checkedInQuery' },
    bodyLimit: SYNC_BODY_BYTES,
    schema: {
      summary: 'Upload changes and fetch what is new',
      body: syncRequest,
      response: { 200: syncReply },
    },
    handler: async ({ body, tokenHash }, reply) => {
      const { epoch, cursor, changes, householdId, wait } = body;
      const { accepted, rejected } = sortChanges(changes, Date.now());
      const sync = { tokenHash, householdId, epoch, cursor, changes: accepted };

      const page =
        wait && changes.length === 0
          ? await waitForNews(context, sync, reply.raw)
          : await exchange(context, sync);
      if (page.isFull) rejected.push(...accepted.map(rejectForRoom));

      reply.type('application/json; charset=utf-8');
      return toReplyJson(page, rejected);
    },
  });
};
