import type { LocalDate } from '../../dates/localDate';
import { HistoryBuilder } from '../history/HistoryBuilder';
import { rejectImport } from '../rejectImport';
import type { ParsedImport, RejectedImport } from '../types';
import { addHealthRecord, CATEGORY_PREFIX, isImportedCategory } from './appleHealthRecord';

const RECORD_START = '<Record';
const ROOT_END = '</HealthData>';
const MAX_CATEGORY_LENGTH = 64;
const MAX_RECORD_LENGTH = 16_384;
/** Covers a tag name that is split between chunks, or `ROOT_END` and trailing whitespace. */
const OVERLAP_LENGTH = 256;

/** The number of leading characters that `isAppleHealthXml` examines. */
export const XML_SIGNATURE_LENGTH = 4096;

export function isAppleHealthXml(text: string): boolean {
  const prefix = text.slice(0, XML_SIGNATURE_LENGTH).trimStart();
  return prefix.startsWith('<') && /<(!DOCTYPE\s+)?HealthData\b/.test(prefix);
}

/**
 * Reads `export.xml` in chunks and retains at most one incomplete record between them.
 *
 * Cycle records are a tiny part of an export, so a native substring search locates them and only
 * they reach the XML parser. This also bypasses the invalid DTD that iOS 16 writes.
 */
export class AppleHealthParser {
  private readonly history: HistoryBuilder;
  private pendingText = '';

  constructor(today: LocalDate) {
    this.history = new HistoryBuilder('apple_health', today);
  }

  writeText(chunk: string): void {
    const text = this.pendingText + chunk;
    const lastRecordIndex = text.lastIndexOf(RECORD_START);
    const mayEndInRecord = lastRecordIndex >= Math.max(0, text.length - MAX_RECORD_LENGTH);
    const splitIndex = mayEndInRecord ? lastRecordIndex : -OVERLAP_LENGTH;
    this.scanRecords(text.slice(0, splitIndex));
    this.pendingText = text.slice(splitIndex);
  }

  buildResult(): ParsedImport | RejectedImport {
    if (!this.pendingText.includes(ROOT_END)) return rejectImport('damaged_file');
    this.scanRecords(this.pendingText);
    return this.history.buildResult();
  }

  private scanRecords(text: string): void {
    let index = text.indexOf(CATEGORY_PREFIX);
    while (index !== -1) {
      index += CATEGORY_PREFIX.length;
      const [category = ''] = /^\w+/.exec(text.slice(index, index + MAX_CATEGORY_LENGTH)) ?? [];
      if (isImportedCategory(category)) {
        const startIndex = text.lastIndexOf('<', index);
        const nextRecordIndex = text.indexOf(RECORD_START, index);
        index = nextRecordIndex === -1 ? index + MAX_RECORD_LENGTH : nextRecordIndex;
        addHealthRecord(this.history, category, text.slice(startIndex, index));
      }
      index = text.indexOf(CATEGORY_PREFIX, index);
    }
  }
}
