import { z } from 'zod';

const role = z.enum(['owner', 'member']);
const instant = z.number().describe('Epoch milliseconds');

const user = z
  .object({
    id: z.string(),
    displayName: z.string(),
    email: z.string().nullable(),
    householdId: z.string().nullable(),
    role: role.nullable(),
  })
  .meta({ id: 'User' });

const household = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    country: z.string(),
    timeZone: z.string(),
    plan: z.enum(['free', 'plus']),
    planExpiresAt: instant.nullable(),
    inviteCode: z.string().nullable(),
    inviteExpiresAt: instant.nullable(),
    revision: z.number(),
    members: z.array(z.object({ id: z.string(), displayName: z.string(), role })),
  })
  .meta({ id: 'Household' });

export const accountSchema = z
  .object({ user, household: household.nullable() })
  .meta({ id: 'Account' });
