import { z } from 'zod';

import { displayNameSchema } from '../../rules/accounts/index.js';
import { raiseRevision } from '../households/queries.js';
import { noContent } from '../http/openApi.js';
import { deleteAccount } from './deleteAccount.js';
import { lockUser, readAccount, setDisplayName } from './queries.js';
import { accountSchema } from './schemas.js';

export const accountRoutes = async (app, { database, providers }) => {
  const config = { access: 'signedIn' };

  app.get('/account', {
    config,
    schema: { summary: 'Read the user and their household', response: { 200: accountSchema } },
    handler: ({ caller }) => readAccount(database, caller.userId),
  });

  app.patch('/account', {
    config,
    schema: {
      summary: "Change the user's name",
      body: z.object({ displayName: displayNameSchema }),
      response: { 200: accountSchema },
    },
    handler: ({ caller, body }) =>
      database.transaction(async (transaction) => {
        const user = await lockUser(transaction, caller.userId);
        await setDisplayName(transaction, user.id, body.displayName);
        if (user.householdId) await raiseRevision(transaction, user.householdId);
        return readAccount(transaction, user.id);
      }),
  });

  app.post('/account/delete', {
    config,
    schema: { summary: 'Delete the account for good', response: noContent },
    handler: async ({ caller, log }, reply) => {
      await deleteAccount({ database, providers, log }, caller.userId);
      return reply.code(204).send();
    },
  });
};
