import { z } from 'zod';

import { emailSchema, signInCodeSchema } from '../../rules/accounts/index.js';
import { readAccount } from '../accounts/queries.js';
import { accountSchema } from '../accounts/schemas.js';
import { limitByNetwork, networkOf } from '../attempts/limitByNetwork.js';
import { noContent } from '../http/openApi.js';
import { socialCredentials } from '../social/schemas.js';
import { signInBySocialCode } from '../social/signIn.js';
import { sendEmailCode, signInByEmail } from './emailSignIn.js';
import { endAllSessions, endSession, startSession } from './sessions.js';

const emailCredentials = z.object({
  provider: z.literal('email'),
  email: emailSchema,
  code: signInCodeSchema,
});

export const authRoutes = async (app, { database, mailer, settings }) => {
  const open = { config: { access: 'anyone' }, preHandler: limitByNetwork({ database, settings }) };

  app.post('/auth/code', {
    ...open,
    schema: {
      summary: 'Email a sign-in code',
      body: z.object({ email: emailSchema }),
      response: noContent,
    },
    handler: async (request, reply) => {
      await sendEmailCode({ database, mailer }, { ...request.body, network: networkOf(request) });
      return reply.code(204).send();
    },
  });

  app.post('/auth/session', {
    ...open,
    schema: {
      summary: 'Trade an emailed or social code for a bearer token',
      body: z.discriminatedUnion('provider', [emailCredentials, socialCredentials]),
      response: { 200: accountSchema.extend({ token: z.string() }) },
    },
    handler: async (request) => {
      const signIn = request.body.provider === 'email' ? signInByEmail : signInBySocialCode;
      const userId = await signIn(database, { ...request.body, network: networkOf(request) });
      const token = await startSession(database, userId);
      return { token, ...(await readAccount(database, userId)) };
    },
  });

  app.delete('/auth/session', {
    config: { access: 'signedIn' },
    schema: { summary: 'Sign out on this phone', response: noContent },
    handler: async ({ tokenHash }, reply) => {
      await endSession(database, tokenHash);
      return reply.code(204).send();
    },
  });

  app.delete('/auth/sessions', {
    config: { access: 'signedIn' },
    schema: { summary: 'Sign out everywhere', response: noContent },
    handler: async ({ caller }, reply) => {
      await endAllSessions(database, caller.userId);
      return reply.code(204).send();
    },
  });
};
