import { startMailCatcher } from '../../dev/server/mailCatcher.js';

/** The mail catcher, with a switch that takes it out of service. */
export const startMailbox = async () => {
  let isDown = false;
  const { url, messages, close } = await startMailCatcher({
    onConnect: (session, done) => done(isDown ? new Error('Out of service') : null),
  });

  const messagesTo = (email) => messages.filter(({ to }) => to === email);

  return {
    url,
    messagesTo,
    latestCode: (email) => messagesTo(email)[0].text.match(/\d{6}/)[0],
    setDown: (value) => (isDown = value),
    close,
  };
};
