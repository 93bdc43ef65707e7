import { findWarning } from '../../rules/warnings/index.js';

export const FIXED_ANSWER = 'Many babies settle more easily in a dim, quiet room.';
export const WARNING_PHRASE = 'The baby is not breathing properly.';

// As on the server, a reply with a warning sign becomes a pointer to help.
const replyWith = (text) => {
  const warning = findWarning(text);
  if (warning) return { role: 'help', ...warning, quota: null };
  return {
    role: 'assistant',
    text,
    whenToAsk: '**Ask your midwife** if you are unsure.',
    sourceGuideIds: ['newborn-sleep'],
    helpComesFirst: false,
    isDeclined: false,
    quota: null,
  };
};

/** Answers a browser phone's POST /ask in place of the server: with `text`, or with a `refusal`. */
export const standInForAsk = (phone, { text = FIXED_ANSWER, refusal } = {}) => {
  const { status = 200, ...json } = refusal ?? replyWith(text);

  return phone.route('**/ask', (route) =>
    route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
  );
};
