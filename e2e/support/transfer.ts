import { readFileSync } from 'node:fs';

import type { Device } from './Device';

export async function pickFile(device: Device, name: string, content: string | Buffer) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tapControl(/^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export function pickSample(device: Device, fileName: string) {
  return pickFile(device, fileName, readFileSync(`../fixtures/import/${fileName}`));
}
