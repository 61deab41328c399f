import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** `notEnrolled` means that the device has neither a passcode nor biometrics. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'notEnrolled';

interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface DeviceLock {
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Hides the app switcher's snapshot natively, which does not depend on a React render. */
  setSnapshotProtection(isEnabled: boolean): Promise<void>;
}

export function createDeviceLock(): DeviceLock {
  return {
    async authenticateUser(prompt) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
      const result = await authenticateAsync(prompt);
      if (result.success) return 'authenticated';
      return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
    },

    setSnapshotProtection(isEnabled) {
      if (Platform.OS === 'ios') {
        return isEnabled
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      // On Android the module offers only FLAG_SECURE, which also blocks screenshots.
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
