import type { FileImportResult } from '../types';

export interface ChunkReader {
  /** Returns a result as soon as no further chunk is needed, and `null` until then. */
  writeChunk(chunk: Uint8Array): FileImportResult | null;
  /** Called after the last chunk. */
  buildResult(): FileImportResult;
}
