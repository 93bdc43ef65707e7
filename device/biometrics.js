import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

const appSwitcher = Platform.select({
  ios: {
    hide: () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
    show: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    hide: () => ScreenCapture.preventScreenCaptureAsync(),
    show: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});

const hasLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** @type {Biometrics} */
export const biometrics = {
  authenticate: async (prompt) => {
    if (!(await hasLock())) return 'unavailable';
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    return success ? 'unlocked' : 'refused';
  },

  hideInAppSwitcher: (isHidden) => (isHidden ? appSwitcher.hide() : appSwitcher.show()),
};
