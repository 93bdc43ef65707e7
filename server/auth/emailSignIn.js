import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '../../rules/accounts/index.js';
import { DAY, HOUR } from '../../rules/time/index.js';
import { findOrCreateUser } from '../accounts/queries.js';
import { forgetAttempts, refundAttempt, spendAttempt } from '../attempts/counters.js';
import { ApiError } from '../http/errors.js';
import { redeemEmailCode, storeEmailCode } from './emailCodes.js';
import { newCode } from './secrets.js';

const SENDS = { action: 'sendCode', most: 5, period: HOUR, refusal: 'tooManyCodes' };
// Without this, asking for code after code would allow 600 guesses a day.
const TRIES = { action: 'tryCode', most: 30, period: DAY, refusal: 'tooManyTries' };

const codeMessage = (email, code) => ({
  to: email,
  subject: `${code} is your Lullwren code`,
  text: [
    `Your code to sign in to Lullwren is ${code}.`,
    `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this email.",
  ].join('\n\n'),
});

export const sendEmailCode = async ({ database, mailer }, email) => {
  await spendAttempt(database, SENDS, email);

  const code = newCode('0123456789', SIGN_IN_CODE_LENGTH);
  try {
    await mailer.send(codeMessage(email, code));
  } catch (cause) {
    await refundAttempt(database, SENDS, email);
    throw new ApiError('mailUnavailable', { cause });
  }
  // Stored last: a code that could not be sent must not cancel one that was.
  await storeEmailCode(database, email, code);
};

/** Resolves to the id of the address's user, who is created on first sign-in. */
export const signInByEmail = async (database, { email, code }) => {
  await spendAttempt(database, TRIES, email);
  await redeemEmailCode(database, email, code);
  await forgetAttempts(database, email);
  return findOrCreateUser(database, email);
};
