import { z } from 'zod';

import { countrySchema, inviteCodeSchema, timeZoneSchema } from '../../rules/accounts/index.js';
import { accountSchema } from '../accounts/schemas.js';
import { limitByNetwork } from '../attempts/limitByNetwork.js';
import {
  createHousehold,
  dissolveHousehold,
  inviteAgain,
  joinHousehold,
  moveHousehold,
  removeMember,
  transferOwnership,
} from './membership.js';

const place = z.object({ country: countrySchema, timeZone: timeZoneSchema });
const response = { 200: accountSchema };

export const householdRoutes = async (app, { database, settings }) => {
  app.post('/households', {
    config: { access: 'signedIn' },
    schema: { summary: 'Create a household, with a first invite', body: place, response },
    handler: ({ caller, body }) => createHousehold(database, caller, body),
  });

  app.patch('/households', {
    schema: { summary: 'Change the country or time zone', body: place.partial(), response },
    handler: ({ caller, body }) => moveHousehold(database, caller, body),
  });

  app.delete('/households', {
    schema: { summary: 'Delete the household and all that it shares (owner)', response },
    handler: ({ caller }) => dissolveHousehold(database, caller),
  });

  app.post('/households/join', {
    config: { access: 'signedIn' },
    preHandler: limitByNetwork({ database, settings }),
    schema: {
      summary: 'Join by invite',
      body: z.object({ inviteCode: inviteCodeSchema }),
      response,
    },
    handler: ({ caller, body }) => joinHousehold(database, caller, body.inviteCode),
  });

  app.post('/households/invite', {
    schema: { summary: 'Replace the invite with a new one', response },
    handler: ({ caller }) => inviteAgain(database, caller),
  });

  app.post('/households/owner', {
    schema: {
      summary: 'Hand the household to another member (owner)',
      body: z.object({ userId: z.uuid() }),
      response,
    },
    handler: ({ caller, body }) => transferOwnership(database, caller, body.userId),
  });

  app.delete('/households/members/:id', {
    schema: {
      summary: 'Leave, or remove another member (owner)',
      params: z.object({ id: z.uuid() }),
      response,
    },
    handler: ({ caller, params }) => removeMember(database, caller, params.id),
  });
};
