import { act } from '@testing-library/react-native';
import type { SyncRecord } from '@tidelle/api-client';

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

/** Delivers another device's edit through a sync. A record without a payload is a deletion. */
export async function pullRecord(
  device: TestDevice,
  record: Pick<SyncRecord, 'entity' | 'id' | 'payload'>,
): Promise<void> {
  device.api.recordLog.push({
    ...record,
    updatedAt: device.now.getTime() + 1000,
    mutationId: 'remote',
  });
  await device.runSync();
}
