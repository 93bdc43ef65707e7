import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '../../rules/accounts/index.js';
import { DAY, HOUR } from '../../rules/time/index.js';
import { findOrCreateUser } from '../accounts/queries.js';
import { forgetAttempts, refundAttempt, spendAttempt } from '../attempts/counters.js';
import { ApiError } from '../http/errors.js';
import { forgetEmailCodes, listEmailCodes, redeemEmailCode, storeEmailCode } from './emailCodes.js';
import { newCode } from './secrets.js';

// The tight limits count for each network apart, so that a stranger uses up only their own share.
const OWN_SENDS = { action: 'ownSend', most: 5, period: HOUR, refusal: 'tooManyCodes' };
const OWN_TRIES = { action: 'ownTry', most: 15, period: DAY, refusal: 'tooManyTries' };
const OWN_TRIES_AT_CODE = { action: 'codeTry', most: 5, period: HOUR, refusal: 'tooManyTries' };

// Many networks together still cannot flood a mailbox, or beat odds of 1 in 10,000 a day.
const ALL_SENDS = { action: 'send', most: 20, period: HOUR, refusal: 'tooManyCodes' };
const ALL_GUESSES = { action: 'guess', most: 100, period: DAY, refusal: 'tooManyTries' };

const codeMessage = (email, code) => ({
  to: email,
  subject: `${code} is your Lullwren code`,
  text: [
    `Your code to sign in to Lullwren is ${code}.`,
    `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this email.",
  ].join('\n\n'),
});

export const sendEmailCode = async ({ database, mailer }, { email, network }) => {
  await spendAttempt(database, OWN_SENDS, email, network);
  await spendAttempt(database, ALL_SENDS, email);

  const code = newCode('0123456789', SIGN_IN_CODE_LENGTH);
  try {
    await mailer.send(codeMessage(email, code));
  } catch (cause) {
    await refundAttempt(database, OWN_SENDS, email, network);
    await refundAttempt(database, ALL_SENDS, email);
    throw new ApiError('mailUnavailable', { cause });
  }
  // Stored last: a code that could not be sent must not cancel one that was.
  await storeEmailCode(database, { email, network }, code);
};

const checkCode = async (database, { email, network, code }) => {
  const liveCodes = await listEmailCodes(database, { email, network });
  if (liveCodes.length === 0) throw new ApiError('codeExpired');

  // Tries are counted first, so that those sent at the same moment all count.
  await spendAttempt(database, OWN_TRIES_AT_CODE, email, `${network} ${liveCodes[0].expiresAt}`);
  await spendAttempt(database, OWN_TRIES, email, network);

  for (const liveCode of liveCodes) {
    await spendAttempt(database, ALL_GUESSES, email);
    if (await redeemEmailCode(database, liveCode, code)) return;
  }
  throw new ApiError('codeWrong');
};

/** Resolves to the id of the address's user, who is created on first sign-in. */
export const signInByEmail = async (database, { email, network, code }) => {
  await checkCode(database, { email, network, code });
  await forgetEmailCodes(database, email);
  await forgetAttempts(database, email);
  return findOrCreateUser(database, email);
};
