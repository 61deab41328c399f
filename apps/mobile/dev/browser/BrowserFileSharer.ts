import type { FileSharer, PdfDocument, TextFile } from '../../src/services/files/fileSharer';

/** Downloads the file instead of opening a share sheet. */
export class BrowserFileSharer implements FileSharer {
  private readonly objectUrls: string[] = [];

  shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    this.objectUrls.push(link.href);
    return Promise.resolve();
  }

  /** A page cannot print to a file, so this downloads the HTML that a phone would print. */
  sharePdf({ fileName, html }: PdfDocument): Promise<void> {
    return this.shareTextFile({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html });
  }

  deleteTemporaryFiles(): void {
    for (const objectUrl of this.objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  }
}
