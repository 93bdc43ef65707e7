import { normalizeIP } from '@fastify/rate-limit';

import { HOUR } from '../../rules/time/index.js';
import { spendAttempt } from './counters.js';

/** A hook for the routes that send or check a code: together they have one limit per IP address. */
export const limitByAddress = ({ database, settings }) => {
  const limit = {
    action: 'signInRequest',
    most: settings.signInRequestsPerHour,
    period: HOUR,
    refusal: 'rateLimited',
  };
  return (request) => spendAttempt(database, limit, normalizeIP(request.ip));
};
