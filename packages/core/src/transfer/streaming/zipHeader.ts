// Offsets within a ZIP local file header. fflate neither decrypts nor reports encryption.
const SIGNATURE = 0x04034b50;
const FLAGS_OFFSET = 6;
const ENCRYPTED_FLAG = 1;
/** Directory entries are never encrypted, so the headers in this many leading bytes are read. */
const SEARCH_BYTE_COUNT = 1024;

export function detectContainer(firstChunk: Uint8Array): 'none' | 'zip' | 'encrypted_zip' {
  const view = new DataView(firstChunk.buffer, firstChunk.byteOffset, firstChunk.length);
  const endOffset = Math.min(firstChunk.length, SEARCH_BYTE_COUNT) - FLAGS_OFFSET;
  if (endOffset <= 0 || view.getUint32(0, true) !== SIGNATURE) return 'none';

  for (let offset = 0; offset < endOffset; offset++) {
    const isHeader = view.getUint32(offset, true) === SIGNATURE;
    if (isHeader && view.getUint8(offset + FLAGS_OFFSET) & ENCRYPTED_FLAG) return 'encrypted_zip';
  }
  return 'zip';
}
