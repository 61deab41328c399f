import type { FilePicker, PickedFile } from '../../src/services/files/filePicker';

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    async readBytes(offset, maxByteCount) {
      const blob = file.slice(offset, offset + maxByteCount);
      return new Uint8Array(await blob.arrayBuffer());
    },
    close: () => undefined,
  };
}

/** Uses the browser's file input instead of the system document picker. */
export class BrowserFilePicker implements FilePicker {
  async pickFile(): Promise<PickedFile | null> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? toPickedFile(file) : null;
  }
}
