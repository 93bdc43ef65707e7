import { createTransport } from 'nodemailer';

import { SECOND } from '../../rules/time/index.js';

const TIMEOUT = 8 * SECOND;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The mail interface, `send({to, subject, text})`, over SMTP. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const transport = createTransport({
    url: smtpUrl,
    // A sign-in code never leaves this machine unencrypted.
    requireTLS: !LOOPBACK.includes(new URL(smtpUrl).hostname),
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });

  return { send: (message) => transport.sendMail({ from: mailFrom, ...message }) };
};
