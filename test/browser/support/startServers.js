import { startStack } from '../../../dev/server/stack.js';
import { WEB_EXPORT } from '../../../scripts/expoExport.js';
import { createTestDatabase } from '../../support/database.js';

/** Serves the exported app and all that it talks to. Resolves to the function that stops them. */
export const startServers = async () => {
  const database = await createTestDatabase();
  const { apiUrl, webUrl, close } = await startStack({
    env: { DATABASE_URL: database.url },
    webRoot: WEB_EXPORT,
  });
  process.env.TEST_STACK = JSON.stringify({ apiUrl, webUrl, databaseUrl: database.url });

  return async () => {
    await close();
    await database.drop();
  };
};
