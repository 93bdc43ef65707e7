import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  addNotificationResponseReceivedListener,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
} from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { AppRegistry } from 'react-native';

import { demoBaby, demoPregnancy, demoRecords } from '../../../dev/demo/index.js';
import { secrets } from '../../../device/secrets.js';
import { dateAt, SECOND } from '../../../rules/time/index.js';
import TabNavigator from '../../../src/navigation/TabNavigator.js';
import { createPreferences } from '../../../src/services/preferences.js';
import { TOKEN_KEY } from '../../../src/services/session/index.js';
import { answerRequests } from './answerRequests.js';

const FAMILY = { parentIds: ['anna'], now: Date.UTC(2026, 2, 10, 14), timeZone: 'Europe/Berlin' };

export const { now } = FAMILY;
export const today = dateAt(now, FAMILY.timeZone);
export const baby = demoBaby(today, 40);
export const pregnancy = demoPregnancy(today);

export const historyOf = (child) => demoRecords({ ...FAMILY, child });
export const withoutHistory = (child) => historyOf(child).filter(({ kind }) => kind === 'child');

const loadEntry = () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index.js');
  const [, getComponent] = register.mock.lastCall;
  return getComponent();
};

const Lullwren = loadEntry();
const consoleError = jest.spyOn(console, 'error').mockImplementation();

beforeEach(async () => {
  await AsyncStorage.clear();
  getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  getAllScheduledNotificationsAsync.mockResolvedValue([]);
  addNotificationResponseReceivedListener.mockReturnValue({ remove: () => {} });
  jest.useFakeTimers({ now });
});

afterEach(() => expect(consoleError.mock.calls).toEqual([]));

/** Does something, then lets storage, sync and transitions finish. */
export const settle = async (action = () => {}) => {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
};

/** Starts the production entry. With `records`, Anna is signed in and her household holds them. */
export const launch = async (records, preferences = {}) => {
  if (records) await secrets.set(TOKEN_KEY, 'token');
  getItemAsync.mockResolvedValue(records ? 'token' : null);
  await createPreferences(AsyncStorage).change(preferences);
  const server = answerRequests(records ?? []);

  render(<Lullwren />);
  await settle();
  return server;
};

export const navigation = () => screen.UNSAFE_getByType(TabNavigator).props.navigation;

export const openRoutes = () =>
  navigation()
    .getState()
    .routes.map(({ name }) => name);

/** Presses the frontmost control with this label or text. */
export const press = (name) => {
  const control = screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
  return settle(() => fireEvent.press(control));
};

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
