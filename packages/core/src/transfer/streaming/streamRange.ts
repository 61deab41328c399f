import type { LocalDate } from '../../dates/localDate';
import type { FileImportResult } from '../types';
import type { ImportFile } from './ImportFile';

export interface ReadOptions {
  today: LocalDate;
  signal?: AbortSignal;
  /** `progress` is the read position in the file, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface ChunkReader {
  /** A chunk is processed synchronously, so its size bounds the delay of a cancellation. */
  readonly maxChunkByteCount: number;
  /** Returns a result as soon as no further chunk is needed, and `null` until then. */
  writeChunk(chunk: Uint8Array): FileImportResult | null;
  /** Called after the last chunk. */
  buildResult(): FileImportResult;
}

/** Writes a byte range of `file` to `reader`. Resolves to `null` when `signal` is aborted. */
export async function streamRange(
  file: ImportFile,
  range: { offset: number; byteCount: number },
  reader: ChunkReader,
  { signal, onProgress }: ReadOptions,
): Promise<FileImportResult | null> {
  const endOffset = range.offset + range.byteCount;
  let { offset } = range;
  while (offset < endOffset && !signal?.aborted) {
    const chunk = await file.readBytes(
      offset,
      Math.min(reader.maxChunkByteCount, endOffset - offset),
    );
    if (chunk.length === 0) break;
    const result = reader.writeChunk(chunk);
    if (result) return result;
    offset += chunk.length;
    onProgress?.(offset / file.byteCount);
  }
  return signal?.aborted ? null : reader.buildResult();
}
