import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { hide } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import { demoBaby, demoPregnancy, demoRecords } from '../../dev/demo/index.js';
import { dateAt, SECOND } from '../../rules/time/index.js';
import { answerRequests } from './support/answerRequests.js';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');

const START_UP = { timeout: 60 * SECOND };

const loadEntry = () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getComponent] = register.mock.lastCall;
  return getComponent();
};

const Lullwren = loadEntry();
const consoleError = jest.spyOn(console, 'error').mockImplementation();

// A whole app syncs and keeps time by itself, outside any `act`.
const loggedErrors = () =>
  consoleError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));

beforeEach(() => AsyncStorage.clear());

test('a new install starts signed out and hides the splash', async () => {
  getItemAsync.mockResolvedValue(null);
  answerRequests([]);

  render(<Lullwren />);

  expect(await screen.findByText('Lullwren', {}, START_UP)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  expect(hide).toHaveBeenCalled();
  expect(loggedErrors()).toEqual([]);
});

test.each([
  ['baby', demoBaby, ['History', 'Ask', 'Discover', 'Family', 'Today']],
  ['pregnancy', demoPregnancy, ['Pregnancy', 'Ask', 'Discover', 'Family', 'Today']],
])('with a %s, every tab opens without an error', async (mode, createChild, tabNames) => {
  const family = { parentIds: ['anna'], now: Date.now(), timeZone: 'Europe/Berlin' };
  const child = createChild(dateAt(family.now, family.timeZone));
  getItemAsync.mockImplementation(async (key) => (key === 'session' ? 'token' : null));
  answerRequests(demoRecords({ ...family, child }));

  render(<Lullwren />);

  for (const name of tabNames) {
    await userEvent.press(await screen.findByRole('tab', { name }, START_UP));
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
  expect(loggedErrors()).toEqual([]);
});
