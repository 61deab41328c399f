import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationResult,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceLock } from './deviceLock';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

const PROMPT = { promptMessage: 'Unlock Tidelle', cancelLabel: 'Cancel' };

it('reports a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await createDeviceLock().authenticateUser(PROMPT)).toBe('notEnrolled');
});

it.each<[LocalAuthenticationResult, string]>([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
])('maps %j to %s on a device with a passcode', async (moduleResult, expectedResult) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(moduleResult);

  expect(await createDeviceLock().authenticateUser(PROMPT)).toBe(expectedResult);
});

it.each([
  [true, { ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }],
  [false, { ios: disableAppSwitcherProtectionAsync, android: allowScreenCaptureAsync }],
])('sets snapshot protection to %s with the platform’s function', async (isEnabled, functions) => {
  await createDeviceLock().setSnapshotProtection(isEnabled);

  expect(Platform.select<unknown>(functions)).toHaveBeenCalled();
});
