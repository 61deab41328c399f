import type { LocalDate } from '../../dates/localDate';
import {
  AppleHealthParser,
  isAppleHealthXml,
  XML_SIGNATURE_LENGTH,
} from '../formats/AppleHealthParser';
import { parseImportText } from '../parseImportText';
import { rejectImport } from '../rejectImport';
import type { FileImportResult, RejectedImport } from '../types';
import type { ChunkReader } from './streamRange';

const MAX_BUFFERED_BYTE_COUNT = 100_000_000;
export const MAX_STREAMED_BYTE_COUNT = 4_000_000_000;

/** Reads one uncompressed file. Apple Health XML is streamed; other formats are buffered. */
export class DocumentReader implements ChunkReader {
  readonly maxChunkByteCount = 65_536;
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private healthParser: AppleHealthParser | null = null;
  private text = '';
  private byteCount = 0;

  /** `declaredByteCount` allows an early rejection. A ZIP entry may understate it. */
  constructor(
    private readonly today: LocalDate,
    private readonly declaredByteCount: number,
  ) {}

  writeChunk(chunk: Uint8Array, isLastChunk = false): RejectedImport | null {
    try {
      this.text += this.decoder.decode(chunk, { stream: !isLastChunk });
    } catch {
      return rejectImport('not_utf8');
    }
    if (this.byteCount < XML_SIGNATURE_LENGTH && isAppleHealthXml(this.text)) {
      this.healthParser ??= new AppleHealthParser(this.today);
    }
    if (this.healthParser) {
      this.healthParser.writeText(this.text);
      this.text = '';
    }
    this.byteCount += chunk.length;
    return this.exceedsSizeLimit() ? rejectImport('too_large') : null;
  }

  buildResult(): FileImportResult {
    const rejection = this.writeChunk(new Uint8Array(), true);
    if (rejection) return rejection;
    const { healthParser, text, today } = this;
    const result = healthParser?.buildResult() ?? parseImportText(text, { today });
    return result.kind === 'ambiguous_date_order' ? { ...result, text } : result;
  }

  private exceedsSizeLimit(): boolean {
    const isBuffered = !this.healthParser && this.byteCount >= XML_SIGNATURE_LENGTH;
    const limit = isBuffered ? MAX_BUFFERED_BYTE_COUNT : MAX_STREAMED_BYTE_COUNT;
    return Math.max(this.byteCount, this.declaredByteCount) > limit;
  }
}
