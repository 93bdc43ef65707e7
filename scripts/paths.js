import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
