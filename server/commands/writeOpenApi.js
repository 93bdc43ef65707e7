import { writeFile } from 'node:fs/promises';

import { buildServer } from '../app.js';
import { readSettings } from '../settings.js';

// A server that never listens opens no connection, so the example settings will do.
const app = await buildServer({ settings: readSettings(process.env) });
await app.ready();
await writeFile(new URL('../../docs/openapi.json', import.meta.url), JSON.stringify(app.swagger()));
await app.close();
