import { act } from '@testing-library/react-native';

import type { NotificationPermission } from '../src/services/notifications/notifier';
import { createTestDevice, type DeviceOptions, type TestDevice } from './TestDevice';

export async function reconcileNotifications({ runtime }: TestDevice): Promise<void> {
  runtime.reconciler.cancelScheduledRun();
  await act(() => runtime.reconciler.reconcileNotifications());
}

/** Launches the app and completes the first reconciliation. */
export async function launchWithPermission(
  permission: NotificationPermission,
  options?: DeviceOptions,
): Promise<TestDevice> {
  const device = await createTestDevice(options);
  device.notifier.setPermission(permission);
  await device.launch();
  await reconcileNotifications(device);
  return device;
}
