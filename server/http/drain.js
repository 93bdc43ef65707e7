/** Once the server is closing, each reply ends its connection, which would otherwise hold it up. */
export const drainOnClose = (app) => {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
};
