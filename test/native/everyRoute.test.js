import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { Path } from 'react-native-svg';

import { mainRoutes } from '../../src/navigation/routes/index.js';
import { historyOf, launch, navigation, openRoutes, pregnancy, settle } from './support/app.js';
import { findNativeFaults } from './support/nativeFaults.js';
import { babyRecords, babyVisits, pregnancyVisits } from './support/visits.js';

// So a new route is opened too, and fails here if it needs parameters.
const plainVisits = Object.fromEntries(
  mainRoutes
    .filter(({ name }) => !babyVisits[name] && !pregnancyVisits[name])
    .map(({ name }) => [name, [undefined]]),
);

test.each([
  ['baby', babyRecords, { ...plainVisits, ...babyVisits }],
  ['pregnancy', historyOf(pregnancy), pregnancyVisits],
])('with a %s, every route opens and is fit for a phone', async (mode, records, visits) => {
  await launch(records);
  const { navigate, popTo } = navigation();

  for (const [route, paramsOfEach] of Object.entries(visits)) {
    for (const params of paramsOfEach) {
      await settle(() => navigate(route, params));

      expect({ route, faults: await findNativeFaults() }).toEqual({ route, faults: [] });
      expect(openRoutes().at(-1)).toBe(route);
      await settle(() => popTo('Main'));
    }
  }
});

test('bare text, a swallowed control and a broken shape each count as a fault', async () => {
  render(
    <View accessible>
      {0}
      <Pressable role="button" />
      <Path d="M0 NaN" />
    </View>,
  );

  expect(await findNativeFaults()).toHaveLength(3);
});
