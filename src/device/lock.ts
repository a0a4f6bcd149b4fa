import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { PhoneLock } from '@/types/lock.types';

const FULL_BLUR = 1;

export const phoneLock: PhoneLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  verify: async () => (await authenticateAsync({ promptMessage: 'Unlock Awhile' })).success,

  hideInSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android can hide that picture only by blocking screenshots too.
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
