import Fastify from 'fastify';

export const MODEL_TEXT = 'Short, frequent spells on the tummy suit most babies.';

/**
 * Speaks the chat-completions protocol on loopback, and keeps every request in `requests`.
 * `behave({text, finishReason, status, body, hangs})` sets what it does from then on.
 */
export const startModelServer = async () => {
  const requests = [];
  let behaviour = {};

  const app = Fastify({ forceCloseConnections: true });
  app.post('/v1/chat/completions', async ({ headers, body: request }, reply) => {
    const { text = MODEL_TEXT, finishReason = 'stop', status = 200, body, hangs } = behaviour;
    requests.push({ headers, ...request });

    if (hangs === 'midReply') reply.raw.writeHead(200).write('{"choices":');
    if (hangs) return reply.hijack();

    const message = { role: 'assistant', content: text };
    const choices = [{ index: 0, message, finish_reason: finishReason }];
    return reply.code(status).send(body ?? { object: 'chat.completion', choices });
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: { MODEL_URL: `${url}/v1`, MODEL_NAME: 'stand-in' },
    requests,
    behave: (next = {}) => (behaviour = next),
    close: () => app.close(),
  };
};
