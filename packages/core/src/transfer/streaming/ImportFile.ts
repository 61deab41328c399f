export interface ImportFile {
  byteCount: number;
  /** Returns fewer than `maxByteCount` bytes only at the end of the file. Calls never overlap. */
  readBytes(offset: number, maxByteCount: number): Promise<Uint8Array>;
}
