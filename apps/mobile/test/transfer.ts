import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readAccountRecords } from '../src/database/repositories/transferRepository';
import type { PickedFile } from '../src/services/files/filePicker';
import { launchApp, pressControl, type DeviceOptions, type TestDevice } from './TestDevice';

export function createPickedFile(content: string | Buffer): PickedFile {
  const bytes = Buffer.from(content);
  return {
    fileName: 'history',
    byteCount: bytes.length,
    readBytes: async (offset, maxByteCount) => bytes.subarray(offset, offset + maxByteCount),
    close: jest.fn(),
  };
}

export function createSampleFile(fileName: string): PickedFile {
  return createPickedFile(readFileSync(join(__dirname, '../../../fixtures/import', fileName)));
}

/** Opens Import on an account without periods and picks the file that `createFile` returns. */
export async function launchImport(createFile: () => PickedFile | null, options?: DeviceOptions) {
  const device = await launchApp({
    periods: [],
    ...options,
    services: { filePicker: { pickFile: async () => createFile() } },
  });
  await device.openScreen('Import');
  await pressControl('Choose a file');
  return device;
}

export function readStoredRecords(device: TestDevice) {
  return device.runtime.database.read(readAccountRecords);
}
