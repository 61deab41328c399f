import { rejectImport } from '../rejectImport';
import type { FileImportResult, ImportRejectionReason } from '../types';
import { DocumentReader } from './DocumentReader';
import type { ImportFile } from './ImportFile';
import { InflatingReader } from './InflatingReader';
import { streamRange, type ReadOptions } from './streamRange';
import { findDataOffset, listZipEntries, type ZipEntry } from './zipDirectory';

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
  'newer_version',
];

function isDocument({ name }: ZipEntry): boolean {
  return DOCUMENT_ENTRY_PATTERN.test(name) && !IRRELEVANT_ENTRY_PATTERN.test(name);
}

async function readEntry(file: ImportFile, entry: ZipEntry, options: ReadOptions) {
  const { compression, byteCount, compressedByteCount } = entry;
  const offset = await findDataOffset(file, entry);
  if (offset === null || compression === undefined) return rejectImport('damaged_archive');
  const documentReader = new DocumentReader(options.today, byteCount);
  const reader =
    compression === 'deflate' ? new InflatingReader(documentReader, byteCount) : documentReader;
  return streamRange(file, { offset, byteCount: compressedByteCount }, reader, options);
}

/** Returns the first entry that has a known format, or `null` when `options.signal` is aborted. */
export async function readArchive(
  file: ImportFile,
  options: ReadOptions,
): Promise<FileImportResult | null> {
  const entries = await listZipEntries(file);
  if (!entries) return rejectImport('damaged_archive');
  if (entries.some(({ isEncrypted }) => isEncrypted)) return rejectImport('encrypted_archive');
  if (entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
    return rejectImport('workbook');
  }

  let rejection = rejectImport('unknown_format');
  for (const entry of entries.filter(isDocument)) {
    const result = await readEntry(file, entry, options);
    if (result?.kind !== 'rejected' || result.reason === 'too_large') return result;
    if (REPORTED_ENTRY_REASONS.includes(result.reason)) rejection = result;
  }
  return rejection;
}
