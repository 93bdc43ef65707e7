import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { startStack } from '../../../dev/server/stack.js';
import { EXPO_CLI, ROOT } from '../../../scripts/paths.js';
import { createTestDatabase } from '../../support/database.js';

const DEV_PROJECT = path.join(ROOT, 'dev');

const exportApp = () =>
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--no-minify', '--platform', 'web'], {
    cwd: DEV_PROJECT,
    stdio: 'pipe',
  });

const globalSetup = async () => {
  if (!process.env.REUSE_EXPORT) exportApp();

  const database = await createTestDatabase();
  const { apiUrl, webUrl, close } = await startStack({
    env: { DATABASE_URL: database.url },
    webRoot: path.join(DEV_PROJECT, 'dist'),
  });
  process.env.TEST_STACK = JSON.stringify({ apiUrl, webUrl, databaseUrl: database.url });

  return async () => {
    await close();
    await database.drop();
  };
};

export default globalSetup;
