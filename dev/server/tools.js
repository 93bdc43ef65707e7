import cors from '@fastify/cors';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';

import { DEMO_FAMILIES } from '../demo/families.js';
import { printPdf } from './printPdf.js';
import { signIn } from './seeding.js';

const TEST_LOGINS = DEMO_FAMILIES.flatMap(({ parents }) => parents.map(({ email }) => email));

const takes = (properties) => ({
  schema: { body: { type: 'object', properties, required: Object.keys(properties) } },
});

const allowOnly = (isAllowed, message) => async (request, reply) => {
  if (!isAllowed(request)) await reply.code(403).send({ message });
};

const fromThisComputer = allowOnly(
  ({ socket }) => socket.remoteAddress === socket.localAddress,
  'Only a browser on this computer may print here.',
);

/** What the dev entry and its panel need from this computer. With `webRoot`, also the app itself. */
export const startTools = async ({ host, port, webOrigin, webRoot, apiUrl, readMail }) => {
  const app = Fastify({ forceCloseConnections: true });

  // Together, these keep other web pages in the developer's browser away from mail and logins.
  app.addHook(
    'onRequest',
    allowOnly(({ hostname }) => hostname === host, `Use the address ${host}.`),
  );
  await app.register(cors, { origin: [webOrigin] });

  app.get('/tools/setup', async () => ({ apiUrl }));
  app.get('/tools/mail', async () => readMail());
  app.post('/tools/logins', takes({ email: { enum: TEST_LOGINS } }), ({ body }) =>
    signIn({ apiUrl, readMail }, body.email),
  );
  app.post(
    '/tools/pdf',
    { ...takes({ html: { type: 'string' } }), onRequest: fromThisComputer },
    async ({ body }, reply) => {
      const pdf = await printPdf(body.html);
      return reply.type('application/pdf').send(pdf);
    },
  );

  if (webRoot) {
    await app.register(serveFiles, { root: webRoot });
    app.get('/sign-in', (request, reply) => reply.sendFile('index.html'));
  }

  await app.listen({ host, port });
  return { url: `http://${host}:${port}`, close: () => app.close() };
};
