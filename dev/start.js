// npm run dev [-- --lan] [-- --days 365]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { EXPO_CLI, ROOT } from '../scripts/paths.js';
import { prepareDatabase } from './server/database.js';
import { seedDemoFamilies } from './server/demoFamilies.js';
import { startStack } from './server/stack.js';

// Expo finds its own address with this package, which can only be required.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const PORTS = { expo: 8081, api: 3000, tools: 3001 };
const MOST_DAYS = 5000;

const readOptions = () => {
  const { lan, days } = parseArgs({
    options: { lan: { type: 'boolean' }, days: { type: 'string' } },
  }).values;
  if (days === undefined) return { lan };
  if (!/^\d+$/.test(days) || Number(days) > MOST_DAYS) {
    throw new Error(`--days takes the demo baby's age, from 0 to ${MOST_DAYS}.`);
  }
  return { lan, days: Number(days) };
};

const printDirections = ({ webUrl, apiUrl }, phoneUrl) => {
  const phoneLine = phoneUrl
    ? `${phoneUrl} in Expo Go. Anyone on this network can use the test logins and read the caught mail.`
    : 'start with `npm run dev -- --lan`';

  console.log(`
  App    ${webUrl}
         Test logins and caught mail are behind the DEV handle on its right edge.
  API    ${apiUrl}
  Phone  ${phoneLine}

  Ctrl-C stops everything.
`);
};

const runExpo = async ({ port, lan, toolsUrl }) => {
  const options = ['--port', String(port), lan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', ...options], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_TOOLS_URL: toolsUrl },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

  const [exitCode] = await once(expo, 'exit');
  return exitCode;
};

const main = async () => {
  const { lan, days } = readOptions();
  const env = { ...process.env, DATABASE_URL: await prepareDatabase(process.env.DATABASE_URL) };
  const host = lan ? (await lanNetwork()).address : undefined;
  const expoPort = await getPort({ port: PORTS.expo });

  const stack = await startStack({ env, host, ports: PORTS, expoPort });
  await seedDemoFamilies(stack, days);
  printDirections(stack, lan && `exp://${host}:${expoPort}`);

  process.exitCode = await runExpo({ port: expoPort, lan, toolsUrl: stack.toolsUrl });
  await stack.close();
};

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
