import { z } from 'zod';

export const healthRoutes = async (app, { database }) => {
  app.get('/health', {
    config: { access: 'anyone' },
    schema: {
      summary: 'Check that this copy can reach the database',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async () => {
      await database.query('SELECT 1');
      return { status: 'ok' };
    },
  });
};
