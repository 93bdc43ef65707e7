import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { MINUTE } from '../rules/time/index.js';
import { accountRoutes } from './accounts/routes.js';
import { askRoutes } from './ask/routes.js';
import { guardAccess } from './auth/access.js';
import { authRoutes } from './auth/routes.js';
import { renewalJob } from './billing/renewals.js';
import { billingRoutes } from './billing/routes.js';
import { cleanUpJob } from './cleanUp/job.js';
import { connectDatabase } from './database/connect.js';
import { documentRoutes } from './documents/routes.js';
import { healthRoutes } from './health/routes.js';
import { householdRoutes } from './households/routes.js';
import { drainOnClose } from './http/drain.js';
import { handleError } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { BODY_BYTES } from './http/limits.js';
import { loggerOptions } from './http/logging.js';
import { describeApi } from './http/openApi.js';
import { protect } from './http/protect.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createProviders } from './social/providers.js';
import { socialRoutes } from './social/routes.js';
import { syncRoutes } from './sync/routes.js';

/** Each area is a Fastify plugin that is handed the services below. */
const AREAS = [
  accountRoutes,
  askRoutes,
  authRoutes,
  billingRoutes,
  cleanUpJob,
  documentRoutes,
  healthRoutes,
  householdRoutes,
  renewalJob,
  socialRoutes,
  syncRoutes,
];

/** Builds the API on a migrated database. The caller starts it with `listen` and ends it with `close`. */
export const buildServer = async ({ settings, purchaseVerifier }) => {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: handleError,
    // Requests that arrive while closing are served, so that every refusal keeps the one shape.
    return503OnClosing: false,
  });

  const database = connectDatabase(settings, app.log);
  app.addHook('onClose', database.close);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('notFound');
  });

  await protect(app, settings);
  await describeApi(app);
  guardAccess(app, database);
  drainOnClose(app);

  const services = {
    settings,
    database,
    mailer: createSmtpMailer(settings),
    providers: createProviders(settings),
    purchaseVerifier,
  };
  for (const area of AREAS) await app.register(area, services);

  return app;
};
