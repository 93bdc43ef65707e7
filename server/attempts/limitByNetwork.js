import { normalizeIP } from '@fastify/rate-limit';

import { HOUR } from '../../rules/time/index.js';
import { spendAttempt } from './counters.js';

/** The caller's IPv4 address or IPv6 subnet. */
export const networkOf = (request) => normalizeIP(request.ip);

/** A hook for the routes that send or check a code: together they have one limit per network. */
export const limitByNetwork = ({ database, settings }) => {
  const limit = {
    action: 'signInRequest',
    most: settings.signInRequestsPerHour,
    period: HOUR,
    refusal: 'rateLimited',
  };
  return (request) => spendAttempt(database, limit, networkOf(request));
};
