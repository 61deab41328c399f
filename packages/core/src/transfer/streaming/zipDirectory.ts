// fflate reads the central directory only from an archive in memory. Its streaming reader finds the
// end of an entry without a size by searching for a signature, which compressed data can contain.
import type { ImportFile } from './ImportFile';

// The fixed part of each ZIP record: its size, its signature and the offsets of its fields.
const LOCAL_HEADER = { size: 30, signature: 0x04034b50, nameLength: 26, extraLength: 28 };
const CENTRAL_HEADER = {
  size: 46,
  signature: 0x02014b50,
  flags: 8,
  method: 10,
  compressedByteCount: 20,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = { size: 22, signature: 0x06054b50, directoryByteCount: 12, directoryOffset: 16 };
const ZIP64_LOCATOR = { size: 20, signature: 0x07064b50, endRecordOffset: 8 };
const ZIP64_END_RECORD = { size: 56, directoryByteCount: 40, directoryOffset: 48 };

const ZIP64_EXTRA_ID = 1;
/** A 32-bit field with this value continues in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const COMPRESSION_BY_METHOD: Record<number, ZipEntry['compression']> = { 0: 'none', 8: 'deflate' };
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 16_000_000;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  /** `undefined` for an unsupported method. */
  compression: 'none' | 'deflate' | undefined;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

async function readView(file: ImportFile, offset: number, byteCount: number): Promise<DataView> {
  const bytes =
    offset < file.byteCount ? await file.readBytes(offset, byteCount) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(view: DataView, offset: number, record: { size: number; signature: number }) {
  const isInView = offset >= 0 && offset + record.size <= view.byteLength;
  return isInView && view.getUint32(offset, true) === record.signature;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** The end record is last in the file, except for a comment. */
async function findDirectory(file: ImportFile) {
  const searchByteCount = ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH;
  const view = await readView(file, Math.max(0, file.byteCount - searchByteCount), searchByteCount);
  let recordOffset = view.byteLength - END_RECORD.size;
  while (recordOffset >= 0 && !hasRecord(view, recordOffset, END_RECORD)) recordOffset -= 1;
  if (recordOffset < 0) return null;

  const locatorOffset = recordOffset - ZIP64_LOCATOR.size;
  if (!hasRecord(view, locatorOffset, ZIP64_LOCATOR)) {
    return {
      offset: view.getUint32(recordOffset + END_RECORD.directoryOffset, true),
      byteCount: view.getUint32(recordOffset + END_RECORD.directoryByteCount, true),
    };
  }
  const zip64Offset = getUint64(view, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  const zip64View = await readView(file, zip64Offset, ZIP64_END_RECORD.size);
  return {
    offset: getUint64(zip64View, ZIP64_END_RECORD.directoryOffset),
    byteCount: getUint64(zip64View, ZIP64_END_RECORD.directoryByteCount),
  };
}

/** Each extra field is a 16-bit id, a 16-bit length and its data. */
function listZip64Values(view: DataView, startOffset: number, endOffset: number): number[] {
  let offset = startOffset;
  while (offset + 4 <= endOffset) {
    const length = view.getUint16(offset + 2, true);
    const dataOffset = offset + 4;
    if (view.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      return Array.from({ length: Math.floor(length / 8) }, (_value, index) =>
        getUint64(view, dataOffset + 8 * index),
      );
    }
    offset = dataOffset + length;
  }
  return [];
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const getUint16 = (fieldOffset: number) => view.getUint16(offset + fieldOffset, true);
  const nameOffset = offset + CENTRAL_HEADER.size;
  const nameLength = getUint16(CENTRAL_HEADER.nameLength);
  const commentOffset = nameOffset + nameLength + getUint16(CENTRAL_HEADER.extraLength);
  const zip64Values = listZip64Values(view, nameOffset + nameLength, commentOffset);

  function readWideField(fieldOffset: number): number {
    const value = view.getUint32(offset + fieldOffset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }

  const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength);
  const entry = {
    name: new TextDecoder().decode(nameBytes),
    isEncrypted: (getUint16(CENTRAL_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
    compression: COMPRESSION_BY_METHOD[getUint16(CENTRAL_HEADER.method)],
    // `zip64Values` has the order of these three fields.
    byteCount: readWideField(CENTRAL_HEADER.byteCount),
    compressedByteCount: readWideField(CENTRAL_HEADER.compressedByteCount),
    headerOffset: readWideField(CENTRAL_HEADER.headerOffset),
  };
  return { entry, nextOffset: commentOffset + getUint16(CENTRAL_HEADER.commentLength) };
}

function parseEntries(view: DataView): ZipEntry[] | null {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (hasRecord(view, offset, CENTRAL_HEADER)) {
    const { entry, nextOffset } = parseEntry(view, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries.length > 0 ? entries : null;
}

export async function isZipArchive(file: ImportFile): Promise<boolean> {
  return hasRecord(await readView(file, 0, LOCAL_HEADER.size), 0, LOCAL_HEADER);
}

/** Resolves to `null` when the central directory is missing or damaged. */
export async function listZipEntries(file: ImportFile): Promise<ZipEntry[] | null> {
  try {
    const directory = await findDirectory(file);
    if (!directory || directory.byteCount > MAX_DIRECTORY_BYTE_COUNT) return null;
    return parseEntries(await readView(file, directory.offset, directory.byteCount));
  } catch (error) {
    // A damaged offset or length points outside its view.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Resolves to `null` when the entry's local header is damaged. */
export async function findDataOffset(file: ImportFile, entry: ZipEntry): Promise<number | null> {
  const view = await readView(file, entry.headerOffset, LOCAL_HEADER.size);
  if (!hasRecord(view, 0, LOCAL_HEADER)) return null;
  const nameLength = view.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = view.getUint16(LOCAL_HEADER.extraLength, true);
  return entry.headerOffset + LOCAL_HEADER.size + nameLength + extraLength;
}
