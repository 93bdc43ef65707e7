// Node 20 takes no glob pattern, and not every shell expands one.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './paths.js';

// Each file starts a server of its own, and PostgreSQL allows 100 connections unless told otherwise.
const FILES_AT_ONCE = 4;

const files = readdirSync(join(ROOT, 'test'), { recursive: true })
  .filter((file) => file.endsWith('.test.js') && !file.startsWith('native'))
  .map((file) => join('test', file));

const options = ['--test', `--test-concurrency=${FILES_AT_ONCE}`, ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, [...options, ...files], {
  cwd: ROOT,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
