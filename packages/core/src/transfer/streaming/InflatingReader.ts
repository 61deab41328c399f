import { Inflate } from 'fflate';

import { rejectImport } from '../rejectImport';
import type { FileImportResult } from '../types';
import type { ChunkReader } from './streamRange';

/** Decompresses a DEFLATE stream into `target`. */
export class InflatingReader implements ChunkReader {
  /** Apple Health XML expands about 25 times. */
  readonly maxChunkByteCount = 16_384;
  private readonly inflatedChunks: Uint8Array[] = [];
  private readonly inflate = new Inflate((chunk) => this.inflatedChunks.push(chunk));
  private inflatedByteCount = 0;

  constructor(
    private readonly target: ChunkReader,
    private readonly expectedByteCount: number,
  ) {}

  writeChunk(chunk: Uint8Array): FileImportResult | null {
    try {
      this.inflate.push(chunk);
    } catch {
      return rejectImport('damaged_archive');
    }
    for (const inflatedChunk of this.inflatedChunks.splice(0)) {
      this.inflatedByteCount += inflatedChunk.length;
      const result = this.target.writeChunk(inflatedChunk);
      if (result) return result;
    }
    return null;
  }

  buildResult(): FileImportResult {
    const isComplete = this.inflatedByteCount === this.expectedByteCount;
    return isComplete ? this.target.buildResult() : rejectImport('damaged_archive');
  }
}
