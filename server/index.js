import closeWithGrace from 'close-with-grace';

import { SECOND } from '../rules/time/index.js';
import { buildServer } from './app.js';
import { migrate } from './database/migrate.js';
import { readSettings } from './settings.js';

const start = async () => {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);
  const app = await buildServer({ settings });

  closeWithGrace({ delay: 20 * SECOND, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an unexpected error');
    await app.close();
  });

  await app.listen({ host: settings.host, port: settings.port });
};

start().catch((error) => {
  console.error(`The server could not start. ${error.message || error.code}`);
  process.exit(1);
});
