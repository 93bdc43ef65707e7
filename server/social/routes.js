import formBody from '@fastify/formbody';
import { z } from 'zod';

import { limitByNetwork } from '../attempts/limitByNetwork.js';
import { ApiError } from '../http/errors.js';
import { callbackFields, providerId, providerParams, startQuery } from './schemas.js';
import { acceptCallback, startSocialSignIn } from './signIn.js';

const SEE_OTHER = 303;
const redirectTo = (where) => ({ [SEE_OTHER]: z.undefined().describe(`On to ${where}`) });

export const socialRoutes = async (app, { database, providers, settings }) => {
  const config = { access: 'anyone' };

  const contextOf = ({ params, log }) => {
    if (!providers.has(params.provider)) throw new ApiError('providerUnknown');
    return { database, provider: providers.get(params.provider), log };
  };

  const callbackRoute = (summary, part) => ({
    config,
    schema: {
      summary,
      params: providerParams,
      [part]: callbackFields,
      response: redirectTo('the app'),
    },
    handler: async (request, reply) => {
      const url = await acceptCallback(contextOf(request), request.body ?? request.query);
      return reply.redirect(url, SEE_OTHER);
    },
  });

  await app.register(formBody);

  app.get('/auth/providers', {
    config,
    schema: {
      summary: 'List the social providers that are set up',
      response: { 200: z.object({ providers: z.array(z.object({ id: providerId })) }) },
    },
    handler: async () => ({ providers: [...providers.keys()].map((id) => ({ id })) }),
  });

  app.get('/auth/:provider/start', {
    config,
    preHandler: limitByNetwork({ database, settings }),
    schema: {
      summary: 'Begin a social sign-in in the browser',
      params: providerParams,
      querystring: startQuery,
      response: redirectTo("the provider's page"),
    },
    handler: async (request, reply) => {
      const { redirect_uri: redirectUri, state, code_challenge: challenge } = request.query;
      if (!settings.appRedirectUris.includes(redirectUri)) {
        throw new ApiError('invalidInput', { message: 'redirect_uri does not lead to this app.' });
      }
      const url = await startSocialSignIn(contextOf(request), { redirectUri, state, challenge });
      return reply.redirect(url, SEE_OTHER);
    },
  });

  app.get('/auth/:provider/callback', callbackRoute("Take Google's answer", 'querystring'));
  app.post('/auth/:provider/callback', callbackRoute("Take Apple's posted form", 'body'));
};
