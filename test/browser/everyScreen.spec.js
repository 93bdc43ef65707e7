import { readdirSync, readFileSync } from 'node:fs';

import { CARE_LOOK } from '../../src/constants/careTypes.js';
import { i18n } from '../../src/locales/index.js';
import { seriousAxeFindings } from './support/axe.js';
import { expect, test } from './support/fixtures.js';
import { missingText } from './support/missingText.js';
import { openTour, TOURS } from './tour/index.js';
import { allStops, walk } from './tour/stops.js';

const NAVIGATION = new URL('../../src/navigation/', import.meta.url);

// Node cannot import screens, so their names are read from the source.
const namesIn = (file) =>
  [...readFileSync(new URL(file, NAVIGATION), 'utf8').matchAll(/\bname(?:: '|=")(\w+)/g)].map(
    ([, name]) => name,
  );

const switchTheme = async (phone, colorScheme) => {
  const heading = phone.getByRole('heading').first();
  const before = await heading.evaluate((element) => getComputedStyle(element).color);
  await phone.emulateMedia({ colorScheme });
  await expect(heading).not.toHaveCSS('color', before);
};

test('the tours stop at every route, tab, Health tab and log sheet', () => {
  const routeFiles = readdirSync(new URL('routes', NAVIGATION)).map((file) => `routes/${file}`);
  const places = [
    ...['TabNavigator.js', ...routeFiles].flatMap(namesIn),
    ...Object.values(i18n.t('health.tabs', { returnObjects: true })),
    ...Object.keys(CARE_LOOK),
  ];
  const stops = allStops(TOURS.flatMap((tour) => tour.stops));
  const visited = stops.flatMap(({ route, name }) => [route, name]);

  expect(places.filter((place) => !visited.includes(place))).toEqual([]);
  expect(stops.filter(({ route }) => route && !places.includes(route))).toEqual([]);
});

test('the checks notice missing text and a button with no name', async ({ page }) => {
  const faults = ['today.tiles.bath', 'Hello {{name}}', 'undefined ml', 'NaN min', '?'];
  const lines = [...faults, 'All well today. Sleep?'].map((text) => `<p>${text}</p>`);
  await page.setContent(`${lines.join('')}<input aria-label="common.nameless"><button></button>`);

  expect(await missingText(page)).toEqual([...faults, 'common.nameless']);
  expect(await seriousAxeFindings(page)).toContainEqual(expect.stringMatching(/^button-name/));
});

for (const tour of TOURS) {
  test(`every screen is worded and accessible, light and dark: ${tour.title}`, async ({
    seedFamily,
    openPhone,
    server,
  }) => {
    test.slow();
    const phone = await openTour(tour, { seedFamily, openPhone });

    const look = async (title) => {
      expect.soft(await missingText(phone), title).toEqual([]);
      expect.soft(await seriousAxeFindings(phone), title).toEqual([]);
      await switchTheme(phone, 'dark');
      expect
        .soft(await seriousAxeFindings(phone, ['color-contrast']), `${title}, dark`)
        .toEqual([]);
      await switchTheme(phone, 'light');
    };

    await walk(tour.stops, { phone, server, look });
  });
}
