import getPort from 'get-port';

import { startApi } from './api.js';
import { startMailCatcher } from './mailCatcher.js';
import { startOpenIdProvider } from './openIdProvider.js';
import { startTools } from './tools.js';

/**
 * Everything that the app talks to, for `npm run dev` and for the browser tests.
 *
 * @param {object} options
 * @param {object} options.env The API's settings, with DATABASE_URL.
 * @param {string} [options.host]
 * @param {{api?: number, tools?: number}} [options.ports] Taken if they are free.
 * @param {number} [options.expoPort] Where Expo serves the app,
 * @param {string} [options.webRoot] or else an exported app to serve.
 */
export const startStack = async ({ env, host = '127.0.0.1', ports = {}, expoPort, webRoot }) => {
  const [mail, openId] = await Promise.all([startMailCatcher(), startOpenIdProvider(host)]);
  const apiPort = await getPort({ host, port: ports.api });
  const toolsPort = await getPort({ host, port: ports.tools });

  const webOrigin = expoPort ? `http://localhost:${expoPort}` : `http://${host}:${toolsPort}`;
  const appRoots = ['lullwren://', `${webOrigin}/`, expoPort && `exp://${host}:${expoPort}/--/`];

  const api = await startApi({
    host,
    port: apiPort,
    env: {
      ...env,
      ...openId.env,
      SMTP_URL: mail.url,
      CORS_ORIGINS: webOrigin,
      APP_REDIRECT_URIS: appRoots
        .filter(Boolean)
        .map((root) => `${root}sign-in`)
        .join(),
    },
  });

  const server = { apiUrl: api.url, readMail: () => mail.messages };
  const tools = await startTools({ ...server, host, port: toolsPort, webOrigin, webRoot });

  return {
    ...server,
    webUrl: webOrigin,
    toolsUrl: tools.url,
    close: () => Promise.all([tools, api, openId, mail].map((part) => part.close())),
  };
};
