import pg from 'pg';

import { connectionOptions } from './connect.js';

const RECONNECT_DELAY = 500;

/**
 * Listens to a channel on one connection of its own, and reconnects for as long as it takes.
 * `onListening` runs after every connect, since notifications sent in between are gone.
 */
export const createListener = ({ databaseUrl, channel, onMessage, onListening, log }) => {
  let client;
  let retryTimer;
  let isStopped = false;

  const connect = async () => {
    const attempt = new pg.Client(connectionOptions(databaseUrl));
    client = attempt;

    const retry = (error) => {
      if (isStopped || client !== attempt) return;
      log.warn({ err: error }, 'Not listening for changes; reconnecting');
      client = null;
      attempt.end();
      retryTimer = setTimeout(connect, RECONNECT_DELAY);
    };

    attempt.on('error', retry);
    attempt.on('notification', ({ payload }) => onMessage(payload));
    try {
      await attempt.connect();
      await attempt.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      onListening();
    } catch (error) {
      retry(error);
    }
  };

  const stop = async () => {
    isStopped = true;
    clearTimeout(retryTimer);
    await client?.end();
  };

  return { start: connect, stop };
};
