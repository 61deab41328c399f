import type { SyncRecord } from '@tidelle/api-client';

import type { TestDevice } from './TestDevice';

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
