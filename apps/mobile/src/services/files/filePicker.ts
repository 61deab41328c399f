import type { ImportFile } from '@tidelle/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedFile extends ImportFile {
  fileName: string;
  close(): void;
}

export interface FilePicker {
  /** Opens the system document picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // The copy also downloads a file from a cloud drive. Every type is allowed, because
      // providers label CSV and .cluedata files inconsistently.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        fileName: asset.name,
        byteCount: file.size,
        readBytes(offset, maxByteCount) {
          handle.offset = offset;
          return handle.readBytes(maxByteCount);
        },
        close() {
          handle.close();
          // The copy holds health data outside the encrypted database.
          file.delete();
        },
      };
    },
  };
}
