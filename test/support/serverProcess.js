import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = new URL('../../server/index.js', import.meta.url);

/** A server copy in a process of its own, on a free loopback port. `stop` resolves to its exit code. */
export const startServerProcess = async (env, entry = PRODUCTION_ENTRY) => {
  const child = spawn(process.execPath, [fileURLToPath(entry)], {
    env: { ...process.env, ...env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close').then(([code]) => code);
  const logLines = [];

  const url = await new Promise((resolve, reject) => {
    exit.then((code) => reject(new Error(`The server exited with ${code}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exit;
  };

  return { url, logLines, stop };
};
