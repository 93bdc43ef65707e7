import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { biometrics } from '../../../device/biometrics.js';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

test('a phone with only a passcode unlocks with it', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate('Unlock Lullwren')).toBe('unlocked');
  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    promptMessage: 'Unlock Lullwren',
    disableDeviceFallback: false,
  });
});

test.each(['user_cancel', 'lockout', 'not_available'])(
  '"%s" leaves the app locked',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticate('Unlock Lullwren')).toBe('refused');
  },
);

test('a phone with no lock at all says so', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await biometrics.authenticate('Unlock Lullwren')).toBe('unavailable');
});

test('the app switcher is covered by the call that this platform has', async () => {
  const [hide, show] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });

  await biometrics.hideInAppSwitcher(true);
  expect(hide).toHaveBeenCalled();
  expect(show).not.toHaveBeenCalled();

  await biometrics.hideInAppSwitcher(false);
  expect(show).toHaveBeenCalled();
});
