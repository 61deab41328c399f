import { rejectImport } from '../rejectImport';
import type { FileImportResult } from '../types';
import { DocumentReader, MAX_STREAMED_BYTE_COUNT } from './DocumentReader';
import type { ImportFile } from './ImportFile';
import { readArchive } from './readArchive';
import { streamRange, type ReadOptions } from './streamRange';
import { isZipArchive } from './zipDirectory';

/** Parses a text, XML or ZIP file. Resolves to `null` when `options.signal` is aborted. */
export async function readImportFile(
  file: ImportFile,
  options: ReadOptions,
): Promise<FileImportResult | null> {
  const { byteCount } = file;
  if (byteCount > MAX_STREAMED_BYTE_COUNT) return rejectImport('too_large');
  const reader = new DocumentReader(options.today, byteCount);
  const result = (await isZipArchive(file))
    ? await readArchive(file, options)
    : await streamRange(file, { offset: 0, byteCount }, reader, options);
  return options.signal?.aborted ? null : result;
}
