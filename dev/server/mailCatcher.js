import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps every message, newest first, and passes none on. */
export const startMailCatcher = async (smtpOptions) => {
  const messages = [];

  const keep = async (stream, { envelope }) => {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    const to = envelope.rcptTo[0].address;
    messages.unshift({
      id: messages.length,
      to,
      subject,
      text: text.trim(),
      receivedAt: Date.now(),
    });
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(keep),
    ...smtpOptions,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
