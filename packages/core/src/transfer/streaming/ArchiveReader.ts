import { Unzip, UnzipInflate, type UnzipDecoder, type UnzipFile } from 'fflate';

import type { LocalDate } from '../../dates/localDate';
import { rejectImport } from '../rejectImport';
import type { FileImportResult, ImportRejectionReason } from '../types';
import type { ChunkReader } from './ChunkReader';
import { DocumentReader } from './DocumentReader';

const DOCUMENT_ENTRY_PATTERN = /\.(xml|json|csv|cluedata)$/i;
// Apple Health's clinical document can be as large as export.xml and has no cycle records.
const IRRELEVANT_ENTRY_PATTERN = /_cda\.xml$|^__MACOSX\//i;
// Excel, Numbers and OpenDocument files are ZIP archives.
const WORKBOOK_ENTRY_PATTERN = /^xl\/|\.iwa$|^content\.xml$/;

/** Other rejections describe entries that are unrelated to the import, such as an ECG table. */
const REPORTED_ENTRY_REASONS: ImportRejectionReason[] = [
  'no_records',
  'damaged_file',
  'damaged_archive',
];

/** fflate buffers an entry until it is started, so an unused entry is started with this decoder. */
class DiscardingDecoder implements UnzipDecoder {
  static compression = UnzipInflate.compression;
  ondata = () => undefined;
  push = () => undefined;
}

/** Streams a ZIP archive and returns the first entry that has a known format. */
export class ArchiveReader implements ChunkReader {
  private readonly unzip = new Unzip((entry) => this.startEntry(entry));
  private result: FileImportResult | null = null;
  private rejectionReason: ImportRejectionReason = 'unknown_format';

  constructor(private readonly today: LocalDate) {}

  writeChunk(chunk: Uint8Array, isLastChunk = false): FileImportResult | null {
    try {
      this.unzip.push(chunk, isLastChunk);
    } catch {
      this.result ??= rejectImport('damaged_archive');
    }
    return this.result;
  }

  buildResult(): FileImportResult {
    return this.writeChunk(new Uint8Array(), true) ?? rejectImport(this.rejectionReason);
  }

  private startEntry(entry: UnzipFile): void {
    const { name } = entry;
    if (WORKBOOK_ENTRY_PATTERN.test(name)) this.result ??= rejectImport('workbook');
    const isDocument = DOCUMENT_ENTRY_PATTERN.test(name) && !IRRELEVANT_ENTRY_PATTERN.test(name);
    let reader = isDocument ? new DocumentReader(this.today, entry.originalSize) : null;

    entry.ondata = (error, chunk, isLastChunk) => {
      if (!reader || this.result) return;
      const entryResult = error
        ? rejectImport('damaged_archive')
        : (reader.writeChunk(chunk) ?? (isLastChunk ? reader.buildResult() : null));
      if (!entryResult) return;
      reader = null;
      this.storeEntryResult(entryResult);
    };
    this.unzip.register(isDocument ? UnzipInflate : DiscardingDecoder);
    entry.start();
  }

  private storeEntryResult(result: FileImportResult): void {
    if (result.kind !== 'rejected' || result.reason === 'too_large') this.result = result;
    else if (REPORTED_ENTRY_REASONS.includes(result.reason)) this.rejectionReason = result.reason;
  }
}
