import { INVITE_HOURS } from '../../rules/accounts/index.js';
import { FREE_QUESTIONS_A_DAY } from '../../rules/ask/limits.js';
import { DOCUMENT_MAX_BYTES } from '../../rules/records/kinds/documents.js';
import { MEGABYTE } from './limits.js';

/** Every refusal that the API can give: its code, status and message. */
export const REFUSALS = {
  invalidInput: [400, 'The request is not valid.'],
  codeWrong: [400, 'That code is not the one we sent.'],
  codeExpired: [400, 'That code has expired or has been used. Ask for a new one.'],
  inviteUnknown: [400, 'No household has that invite code. It may have been used already.'],
  inviteExpired: [400, `That invite is over ${INVITE_HOURS} hours old. Ask for a new one.`],
  receiptInvalid: [400, 'The app store does not confirm this receipt.'],
  purchaseExpired: [400, 'That subscription has ended.'],
  unauthorised: [401, 'Sign in to continue.'],
  accountDeleted: [401, 'This account has been deleted.'],
  notAMember: [403, 'You are not a member of this household.'],
  ownerOnly: [403, "Only the household's owner can do this."],
  notFound: [404, 'There is nothing at this address.'],
  providerUnknown: [404, 'That way of signing in is not set up on this server.'],
  billingNotSetUp: [404, 'This server has no way to verify a purchase.'],
  memberUnknown: [404, 'That person is not in this household.'],
  documentUnknown: [404, 'This household has no such document.'],
  alreadyInHousehold: [409, 'Leave your current household first.'],
  ownerMustTransfer: [409, 'Hand the household to another member, or delete it, before leaving.'],
  receiptInUse: [409, 'That subscription belongs to another household.'],
  bodyTooLarge: [413, 'The request is too large.'],
  documentTooLarge: [413, `A document can be up to ${DOCUMENT_MAX_BYTES / MEGABYTE} MB.`],
  documentsFull: [413, 'This household has no room for more documents. Delete some first.'],
  contentType: [415, 'This route does not take that content type.'],
  documentType: [415, 'A document must be a JPEG, a PNG or a PDF.'],
  rateLimited: [429, 'Too many requests. Try again shortly.'],
  questionLimit: [429, `The free plan has ${FREE_QUESTIONS_A_DAY} questions a day.`],
  tooManyCodes: [429, 'Too many codes were sent to this address. Try again later.'],
  tooManyTries: [429, 'Too many wrong codes. Try again later, with a new code.'],
  serverError: [500, 'Something went wrong on our side.'],
  unavailable: [503, 'The database cannot be reached. Try again shortly.'],
  storeUnavailable: [503, 'The app store could not be reached. Try again shortly.'],
  mailUnavailable: [503, 'The email could not be sent. Try again shortly.'],
};

export class ApiError extends Error {
  /**
   * @param {keyof REFUSALS} code
   * @param {{message?: string, retryAt?: number, cause?: Error}} [details]
   */
  constructor(code, { message, retryAt, cause } = {}) {
    const [statusCode, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, statusCode, retryAt });
  }
}
