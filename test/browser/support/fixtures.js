/* eslint no-empty-pattern: off -- Playwright reads what a fixture needs from that pattern. */
import { test as base, expect } from '@playwright/test';

import { chromiumOptions } from '../../../scripts/chromium.js';
import { seedFamily, seedUser } from './families.js';
import { openPhone } from './phones.js';
import { connectToServer } from './server.js';

export { expect };

export const test = base.extend({
  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...launchOptions, ...chromiumOptions() }),
    { scope: 'worker' },
  ],

  server: ({}, provide) => provide(connectToServer()),

  seedUser: ({ server }, provide) => provide((name) => seedUser(server, name)),

  seedFamily: ({ server }, provide) => provide((options) => seedFamily(server, options)),

  /** Console errors and uncaught errors of every phone. Any that is left here fails the test. */
  errors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, 'errors in the app').toEqual([]);
  },

  openPhone: async ({ browser, server, errors }, provide) => {
    const contexts = [];
    await provide((parent, options) =>
      openPhone({ browser, server, contexts, errors }, parent, options),
    );
    await Promise.all(contexts.map((context) => context.close()));
  },
});
