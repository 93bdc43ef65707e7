import { NEW_PHONE, PHONE_STATE_KEY } from '../../../dev/services/newPhone.js';
import { DEFAULT_TIME_ZONE } from './families.js';

const FAILED_REQUEST = /^Failed to load resource/;

const watchForErrors = (context, errors) => {
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) {
      errors.push(message.text());
    }
  });
};

// React Native for the web takes its AppState from the page's visibility.
const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

// Whatever the first screen is, it offers Emergency.
const untilStarted = (page) =>
  page.getByLabel('Emergency', { exact: true }).first().waitFor({ state: 'attached' });

/** What a person can do to a phone, beside using the app. */
const controlsOf = (page) => {
  const setStandIns = (changes) =>
    page.evaluate((values) => globalThis.standIns.phoneState.set(values), changes);

  return {
    setStandIns,
    readStandIns: () => page.evaluate(() => globalThis.standIns.phoneState.get()),
    goOffline: () => setStandIns({ isOffline: true }),
    goOnline: () => setStandIns({ isOffline: false }),
    toBackground: () => setVisibility(page, 'hidden'),
    toForeground: () => setVisibility(page, 'visible'),
    keptFiles: () => page.evaluate(() => globalThis.standIns.files.list()),
    storageKeys: () => page.evaluate(() => globalThis.standIns.storage.getAllKeys()),
    readStorage: (key) => page.evaluate((name) => globalThis.standIns.storage.getItem(name), key),
    writeStorage: (...item) =>
      page.evaluate(([key, value]) => globalThis.standIns.storage.setItem(key, value), item),

    restart: async () => {
      await page.reload();
      await untilStarted(page);
    },

    openDevPanel: async (section) => {
      await setStandIns({ hasPanel: true });
      await page.getByRole('button', { name: 'Open the dev panel' }).click();
      await page.getByRole('radio', { name: section, exact: true }).click();
    },
  };
};

/** Opens the app in a browser context of its own, signed in as `parent` unless that is null. */
export const openPhone = async ({ browser, server, contexts, errors }, parent, options) => {
  const {
    now,
    timeZone = DEFAULT_TIME_ZONE,
    locale = 'en-GB',
    colorScheme = 'light',
    reducedMotion = 'reduce',
    viewport = { width: 390, height: 844 },
    beforeStart,
    permissions,
    standIns,
  } = { ...parent?.phoneOptions, ...options };

  const state = {
    hasPanel: false,
    secrets: { session: parent?.token },
    permissions: { ...NEW_PHONE.permissions, ...permissions },
    ...standIns,
  };
  const localStorage = [{ name: PHONE_STATE_KEY, value: JSON.stringify(state) }];

  const context = await browser.newContext({
    timezoneId: timeZone,
    locale,
    colorScheme,
    reducedMotion,
    viewport,
    storageState: { cookies: [], origins: [{ origin: server.webUrl, localStorage }] },
  });
  contexts.push(context);
  watchForErrors(context, errors);
  if (now !== undefined) await context.clock.install({ time: new Date(now) });

  const page = await context.newPage();
  await beforeStart?.(page);
  await page.goto(server.webUrl);
  await untilStarted(page);
  return Object.assign(page, controlsOf(page));
};
