import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Opens the system share sheet for a generated file. */
export interface FileSharer {
  shareTextFile(file: TextFile): Promise<void>;
}

export function createFileSharer(): FileSharer {
  return {
    async shareTextFile({ fileName, mimeType, text }) {
      const file = new File(new Directory(Paths.cache, 'outgoing'), fileName);
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
