import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { haptics } from '../../../device/haptics.js';
import { keepAwake } from '../../../device/keepAwake.js';
import { links } from '../../../device/links.js';
import { network } from '../../../device/network.js';
import { secrets } from '../../../device/secrets.js';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
}));

const [[netInfoSettings]] = configure.mock.calls;

test.each([
  ['112', 'tel:112'],
  ['030 / 192-40', 'tel:03019240'],
  ['+49 (0)30 19240', 'tel:+493019240'],
  ['(+43) 1 406 43 43', 'tel:+4314064343'],
])('%s is dialled as %s', async (number, url) => {
  await links.call(number);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('only a known lack of connection counts as offline', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  const [report] = addEventListener.mock.lastCall;
  [true, null, false].forEach((isConnected) => report({ isConnected, isInternetReachable: false }));

  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});

test('no third party is asked whether the phone is online', () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('a secret is stored for this phone only', async () => {
  const options = { keychainAccessible: 'this device only' };
  SecureStore.getItemAsync.mockResolvedValue('token');

  await secrets.set('session', 'token');
  expect(await secrets.get('session')).toBe('token');
  await secrets.remove('session');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', options);
});

test('a secret that the keychain kept through a reinstall is not used', async () => {
  SecureStore.getItemAsync.mockResolvedValue('token');
  await secrets.set('session', 'token');

  await AsyncStorage.clear();

  expect(await secrets.get('session')).toBeNull();
});

test('a phone that cannot vibrate raises no error', () => {
  impactAsync.mockRejectedValue(new Error('No vibrator'));
  notificationAsync.mockRejectedValue(new Error('No vibrator'));

  expect([haptics.tap(), haptics.success()]).toEqual([undefined, undefined]);
  expect(impactAsync).toHaveBeenCalledWith('light');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('releasing one hold on the screen leaves another in place', () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();

  const releaseFirst = keepAwake.hold();
  keepAwake.hold();
  releaseFirst();

  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toEqual(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([firstTag]);
});
