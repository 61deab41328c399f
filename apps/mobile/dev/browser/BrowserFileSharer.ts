import type { FileSharer, TextFile } from '../../src/services/files/fileSharer';

/** Downloads the file instead of opening a share sheet. */
export class BrowserFileSharer implements FileSharer {
  shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  }
}
