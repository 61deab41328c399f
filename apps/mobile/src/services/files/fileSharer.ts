import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const OUTGOING_DIRECTORY_NAME = 'outgoing';
/** An interrupted expo-print or expo-document-picker operation can leave a file in its directory. */
const TEMPORARY_DIRECTORY_NAMES = [OUTGOING_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** In points, at 72 per inch. */
export interface PaperSize {
  width: number;
  height: number;
}

export interface PdfDocument {
  fileName: string;
  html: string;
  paperSize: PaperSize;
}

/** Opens the system share sheet for a generated file. */
export interface FileSharer {
  shareTextFile(file: TextFile): Promise<void>;
  /** Prints without page margins. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Sharing does not delete its file, because an Android app can read it after the sheet closes. */
  deleteTemporaryFiles(): void;
}

function prepareOutgoingFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createFileSharer(): FileSharer {
  return {
    async shareTextFile({ fileName, mimeType, text }) {
      const file = prepareOutgoingFile(fileName);
      file.create({ overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ fileName, html, paperSize }) {
      // Without textZoom, Android's WebView applies the system font scale and pages overflow.
      const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
      const file = prepareOutgoingFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    deleteTemporaryFiles() {
      for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
