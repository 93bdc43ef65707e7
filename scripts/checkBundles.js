// Builds the production bundles for iOS and Android, and fails if one holds development code.
import { readFileSync } from 'node:fs';

import { bundleFiles, exportForPhones, PHONE_PLATFORMS } from './expoExport.js';

const NOT_SHIPPED = /^\/?(dev|test|bench|scripts)\//;

const sourcesOf = (platform) =>
  bundleFiles(platform, '.map').flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);

exportForPhones('--source-maps');

for (const platform of PHONE_PLATFORMS) {
  const sources = sourcesOf(platform);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));

  // Otherwise a change in how source maps spell paths would let everything pass.
  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map lacks /App.js.`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none of them development code.`);
}
