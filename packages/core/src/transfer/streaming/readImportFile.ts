import type { LocalDate } from '../../dates/localDate';
import { rejectImport } from '../rejectImport';
import type { FileImportResult } from '../types';
import { ArchiveReader } from './ArchiveReader';
import type { ChunkReader } from './ChunkReader';
import { DocumentReader, MAX_STREAMED_BYTE_COUNT } from './DocumentReader';
import { detectContainer } from './zipHeader';

/** A chunk is processed synchronously, so its size bounds the delay of a cancellation. */
const CHUNK_BYTE_COUNT = 65_536;

export interface ImportFile {
  byteCount: number;
  /** Reads sequentially and returns an empty array at the end of the file. */
  readChunk(maxByteCount: number): Promise<Uint8Array>;
}

interface ReadOptions {
  today: LocalDate;
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Parses a text, XML or ZIP file. Resolves to `null` when `signal` is aborted. */
export async function readImportFile(
  file: ImportFile,
  { today, signal, onProgress }: ReadOptions,
): Promise<FileImportResult | null> {
  if (file.byteCount > MAX_STREAMED_BYTE_COUNT) return rejectImport('too_large');
  let chunk = await file.readChunk(CHUNK_BYTE_COUNT);
  const container = detectContainer(chunk);
  if (container === 'encrypted_zip') return rejectImport('encrypted_archive');

  const reader: ChunkReader =
    container === 'zip' ? new ArchiveReader(today) : new DocumentReader(today, file.byteCount);
  let readByteCount = 0;
  while (!signal?.aborted) {
    const result = chunk.length === 0 ? reader.buildResult() : reader.writeChunk(chunk);
    if (result) return result;
    readByteCount += chunk.length;
    onProgress?.(Math.min(1, readByteCount / file.byteCount));
    chunk = await file.readChunk(CHUNK_BYTE_COUNT);
  }
  return null;
}
