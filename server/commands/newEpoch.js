// Run after restoring a backup, before the server starts: phones then upload what the backup lacks.
import { connectDatabase } from '../database/connect.js';
import { readSettings } from '../settings.js';
import { startNewEpoch } from '../sync/queries.js';

const database = connectDatabase(readSettings(process.env), console);
try {
  console.log(`The sync epoch is now ${await startNewEpoch(database)}.`);
} finally {
  await database.close();
}
