import Bugsnag from '@bugsnag/expo';

import { startCrashReports } from '../../../device/crashReports.js';

const API_KEY = '0123456789abcdef0123456789abcdef';

test('a report leaves with its class and stack, and with nothing personal', async () => {
  const sent = new Promise((resolve) => {
    global.fetch = async (url, { body }) => {
      resolve(body);
      return { ok: true, text: async () => '' };
    };
  });
  const crashReports = startCrashReports(API_KEY);

  Bugsnag.setUser('user-1', 'mila@example.org', 'Mila');
  Bugsnag.setContext('Mila’s documents');
  Bugsnag.addMetadata('request', { authorization: 'Bearer mila' });
  Bugsnag.leaveBreadcrumb('Asked whether Mila has a fever');
  const cause = new Error('Mila’s finding.pdf');
  crashReports.report(new TypeError('Bad note:\n  at Mila’s gran 10:30:00', { cause }));

  const body = await sent;
  const [event] = JSON.parse(body).events;
  expect(body).not.toMatch(/mila/i);
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].file).toMatch(/crashReports\.test\.js$/);
  expect(event.device).not.toHaveProperty('id');
  expect(event).not.toHaveProperty('user');
});
