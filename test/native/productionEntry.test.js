import { screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { getLastNotificationResponse } from 'expo-notifications';
import { hide } from 'expo-splash-screen';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';

import { MINUTE } from '../../rules/time/index.js';
import { baby, launch, openRoutes, press, settle, type, withoutHistory } from './support/app.js';
import { findNativeFaults } from './support/nativeFaults.js';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

const newborn = withoutHistory(baby);

const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

const moveAppTo = (state) =>
  settle(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

const stayAway = async (state, duration) => {
  await moveAppTo(state);
  jest.setSystemTime(Date.now() + duration);
  await moveAppTo('active');
};

const launchWithLock = async () => {
  authenticateAsync.mockResolvedValue({ success: false }).mockResolvedValueOnce({ success: true });
  await launch(newborn, { biometricLock: true });
};

test('a new install starts signed out and hides the splash', async () => {
  await launch();

  expect(screen.getByText('Lullwren')).toBeOnTheScreen();
  expect(screen.queryByText('Today')).toBeNull();
  expect(hide).toHaveBeenCalled();
  expect(await findNativeFaults()).toEqual([]);
});

test('a nappy, a bottle and a breastfeed are logged and reach the server', async () => {
  const server = await launch(newborn);

  await press('Nappy');
  await press('Wet');

  await press('Bottle');
  await type('Amount (ml)', '120');
  await press('Formula');
  await press('Save');

  await press('Breast');
  await press('Start left');
  expect(await findNativeFaults()).toEqual([]);
  jest.setSystemTime(Date.now() + 12 * MINUTE);
  await press('Stop');

  expect(server.uploaded()).toMatchObject([
    { type: 'nappy', nappy: 'wet' },
    { type: 'bottle', amountMl: 120, milkType: 'formula' },
    { type: 'breast', side: 'left', endAt: expect.any(Number) },
  ]);
  expect(screen.getByText('Fed for 12 min')).toBeOnTheScreen();
  expect(await findNativeFaults()).toEqual([]);
});

test('a screen reader hears of the Help card and of a field’s error', async () => {
  await launch(newborn);

  await press('Ask');
  await type('Your question', 'baby not breathing properly');
  await press('Send');
  await press('Today');
  await press('Bottle');
  await type('Amount (ml)', '900');
  await press('Save');

  expect(announced()).toContain('Please call for help now');
  expect(announced()).toContain('Enter an amount from 1 to 400 ml.');
});

test('a reminder that launches the app opens its screen', async () => {
  const target = { screen: 'Leap', params: { leapNo: 2 }, childId: baby.id };
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { target } } } },
  });

  await launch(newborn);

  expect(openRoutes()).toEqual(['Main', 'Leap']);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme is passed on to the phone', async (theme, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await launch(null, { theme });

  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});

test('the lock ignores a system prompt, closes after a minute away and keeps what was typed', async () => {
  await launchWithLock();
  await press('Bottle');
  await type('Amount (ml)', '90');

  await stayAway('inactive', 2 * MINUTE);
  expect(screen.queryByText('Lullwren is locked')).toBeNull();

  await stayAway('background', 2 * MINUTE);
  expect(screen.queryByDisplayValue('90')).toBeNull();

  authenticateAsync.mockResolvedValue({ success: true });
  await press('Unlock');
  expect(screen.getByDisplayValue('90')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('VoiceOver hears a toast', async () => {
    await launch(newborn);

    await press('Sleep');

    expect(announced()).toEqual(['Sleep started']);
  });
}

if (Platform.OS === 'android') {
  const pressBack = () => settle(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button closes a picker, then its sheet, and asks before losing input', async () => {
    await launch(newborn);
    await press('Bottle');
    await press(/change the day/);

    await pressBack();
    expect(openRoutes()).toEqual(['Main', 'Log']);
    await pressBack();
    expect(openRoutes()).toEqual(['Main']);

    await press('Bottle');
    await type('Amount (ml)', '90');
    await pressBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
    expect(openRoutes()).toEqual(['Main', 'Log']);
  });

  test('behind the lock, the back button closes Emergency and then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchWithLock();
    await press('Bottle');
    await stayAway('background', 2 * MINUTE);
    await press('Emergency');

    await pressBack();
    expect(screen.getByText('Lullwren is locked')).toBeOnTheScreen();
    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(openRoutes()).toEqual(['Main', 'Log']);
  });
}
