import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it is sent. */
export const startMailbox = async () => {
  const messages = [];
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (session, done) => done(isDown ? new Error('Out of service') : null),
    onData: async (stream, session, done) => {
      messages.push(await PostalMime.parse(await buffer(stream)));
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  const messagesTo = (email) => messages.filter(({ to }) => to[0].address === email);

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messagesTo,
    latestCode: (email) => messagesTo(email).at(-1).text.match(/\d{6}/)[0],
    setDown: (value) => (isDown = value),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
