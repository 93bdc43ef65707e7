import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { subscribe } from 'node:diagnostics_channel';
import { setTimeout as pause } from 'node:timers/promises';

import { cleanUpIfDue } from '../../server/cleanUp/job.js';
import { createProviders } from '../../server/social/providers.js';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\ntrailer\n<<>>\n%%EOF\n');

export const assertRefused = (response, status, code) =>
  assert.deepEqual([response.status, response.body.code], [status, code]);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const idsOf = (records) => records.map(({ id }) => id).sort();

export const uploadForm = ({ id, title, category }, bytes = PDF) => {
  const form = new FormData();
  Object.entries({ id, title, category }).forEach((field) => form.append(...field));
  form.append('file', new Blob([bytes], { type: 'application/pdf' }), 'scan.pdf');
  return form;
};

/** What a new phone of this caller would receive. */
export const pullEverything = async (caller, position) => {
  const { body } = await caller.sync(position);
  return body.more ? [...body.records, ...(await pullEverything(caller, body))] : body.records;
};

export const isStillOpen = (request) => Promise.race([request.then(() => false), pause(200, true)]);

/** Starts a waiting poll from the household's latest cursor, and makes sure that it is being held. */
export const startWaiting = async (caller, householdId) => {
  const { body } = await caller.sync();
  const reply = caller.sync({ ...body, householdId, wait: true });
  assert.ok(await isStillOpen(reply), 'the poll is held');
  return { reply };
};

export const runCleanUp = async ({ database, settings, app }) => {
  await database.query(`UPDATE clean_up SET started_at = now() - interval '1 hour'`);
  await cleanUpIfDue({ database, providers: createProviders(settings), log: app.log });
};

/** Call before building a server: the set fills with every route that it registers. */
export const collectRoutes = () => {
  const routes = new Set();
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      if (!['HEAD', 'OPTIONS'].includes(method)) routes.add(`${method} ${url}`);
    }),
  );
  return routes;
};
