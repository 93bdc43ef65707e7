import { SECOND } from '../../rules/time/index.js';
import { ApiError } from './errors.js';

const CODES_BY_STATUS = { 413: 'bodyTooLarge', 415: 'contentType' };

const toApiError = (error) => {
  if (error instanceof ApiError) return error;

  const isCallersFault = error.statusCode >= 400 && error.statusCode < 500;
  if (!isCallersFault) return new ApiError('serverError', { cause: error });
  return new ApiError(CODES_BY_STATUS[error.statusCode] ?? 'invalidInput', {
    message: error.message,
  });
};

/** Answers every failure as `{code, message}`. */
export const handleError = (error, request, reply) => {
  const { statusCode, code, message, retryAt, cause } = toApiError(error);

  if (statusCode >= 500) request.log.error({ err: cause, req: request }, code);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAt) reply.header('retry-after', Math.max(1, Math.ceil((retryAt - Date.now()) / SECOND)));
  reply.code(statusCode).send({ code, message });
};
