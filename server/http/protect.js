import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';

import { HOUR, MINUTE, SECOND } from '../../rules/time/index.js';
import { ApiError } from './errors.js';

// These govern only how a page behaves. The API serves none, and each poll would carry them.
const NO_PAGE_HEADERS = {
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Security headers, cross-origin rules and a flood guard, for every route. */
export const protect = async (app, settings) => {
  await app.register(helmet, {
    ...NO_PAGE_HEADERS,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });

  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      maxAge: (2 * HOUR) / SECOND,
    });
  }

  // This guards the process, so it counts in memory. Limits on guessing count in the database.
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: MINUTE,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new ApiError('rateLimited'),
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
};
