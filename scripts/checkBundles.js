// Builds the production bundles for iOS and Android, and fails if one holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI, ROOT } from './paths.js';

const PLATFORMS = ['ios', 'android'];
const NOT_SHIPPED = /^\/?(dev|test|bench|scripts)\//;

const sourcesOf = (platform) => {
  const folder = path.join(ROOT, 'dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);
};

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  process.execPath,
  [EXPO_CLI, 'export', ...platformOptions, '--source-maps', '--no-bytecode'],
  { cwd: ROOT, stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = sourcesOf(platform);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));

  // Otherwise a change in how source maps spell paths would let everything pass.
  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map lacks /App.js.`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none of them development code.`);
}
