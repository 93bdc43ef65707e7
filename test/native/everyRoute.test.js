import { render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { Path } from 'react-native-svg';

import { SIGN_IN_CODE_LENGTH } from '../../rules/accounts/index.js';
import { mainRoutes } from '../../src/navigation/routes/index.js';
import {
  historyOf,
  launch,
  navigation,
  openRoutes,
  pregnancy,
  press,
  settle,
  type,
} from './support/app.js';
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

test('every step from Welcome to the first Today is fit for a phone', async () => {
  const goOn = async (step) => {
    await press(step);
    expect({ step, faults: await findNativeFaults() }).toEqual({ step, faults: [] });
  };
  await launch();

  await type('Email address', 'anna@example.org');
  await goOn('Email me a code');
  await type('Sign-in code', '1'.repeat(SIGN_IN_CODE_LENGTH));
  await goOn('Sign in');
  await goOn('Join with an invite');
  await goOn('Back');
  await goOn('Create a household');
  await goOn('Continue');

  await goOn('Baby is here');
  await type('Name', 'Ida');
  await type('Date of birth', '1.3.26');
  await goOn('Continue');
  await goOn('Continue');
  await goOn('Finish');

  expect(screen.getByText('Log your first feed')).toBeOnTheScreen();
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
