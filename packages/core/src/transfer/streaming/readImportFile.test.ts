import * as fc from 'fast-check';
import { Zip, ZipDeflate, zipSync } from 'fflate';

import { parseValidText, readSample, TODAY } from '../../../test/imports';
import { readImportFile } from './readImportFile';

const HEALTH_XML = readSample('apple-health-ios17.xml');
const HEALTH_ENTRIES = {
  'apple_health_export/vienti_cda.xml': Buffer.from('<ClinicalDocument/>'),
  'apple_health_export/electrocardiograms/ecg.csv': Buffer.from('Recorded Date,2026-09-03'),
  'apple_health_export/workout-routes/route.gpx': Buffer.from('<gpx/>'),
  'apple_health_export/vienti.xml': HEALTH_XML,
};

function createFile(bytes: Uint8Array, chunkByteCount = Infinity) {
  const readBytes = jest.fn(async (offset: number, maxByteCount: number) =>
    bytes.subarray(offset, offset + Math.min(maxByteCount, chunkByteCount)),
  );
  return { byteCount: bytes.length, readBytes };
}

function importBytes(bytes: Uint8Array, chunkByteCount?: number) {
  return readImportFile(createFile(bytes, chunkByteCount), { today: TODAY });
}

/** A streaming writer stores each size in a data descriptor after the entry. */
function createStreamedArchive(entries: Record<string, Uint8Array>, level: 0 | 6 = 6): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(name, { level });
    archive.add(entry);
    entry.push(bytes, true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

function insertComment(text: string): Buffer {
  return Buffer.from(HEALTH_XML.toString().replace('</HealthData>', `<!--${text}--></HealthData>`));
}

it.each([
  ['XML', HEALTH_XML],
  ['a ZIP with localized names', zipSync(HEALTH_ENTRIES)],
  ['an uncompressed ZIP', zipSync(HEALTH_ENTRIES, { level: 0 })],
  ['a ZIP with data descriptors', createStreamedArchive(HEALTH_ENTRIES)],
  ['a ZIP64 archive with a comment', readSample('apple-health-zip64.zip')],
  [
    'a ZIP whose compressed data contains record signatures',
    createStreamedArchive({ 'export.xml': insertComment('PK\x03\x04PK\x07\x08PK\x01\x02') }, 0),
  ],
  [
    'a ZIP entry of several chunks',
    zipSync({ 'export.xml': insertComment(' '.repeat(100_000)) }, { level: 0 }),
  ],
  [
    'a deflated entry of several chunks',
    createStreamedArchive({ 'export.xml': insertComment(' '.repeat(100_000)) }, 0),
  ],
])('reads Apple Health from %s', async (_description, bytes) => {
  expect(await importBytes(bytes)).toEqual(parseValidText(HEALTH_XML.toString()));
});

it('finds the Clue measurements in a ZIP without a password', async () => {
  const archive = zipSync({
    'cycle_attributes.json': Buffer.from('[]'),
    'measurements.json': readSample('clue-measurements.json'),
  });

  expect(await importBytes(archive)).toMatchObject({ kind: 'parsed', source: 'clue' });
});

it('decodes a character that is split between chunks', async () => {
  const result = await importBytes(Buffer.from('Date,Note\n2026-09-03,müde 🌙'), 1);

  expect(result).toMatchObject({ dayEntries: [{ note: 'müde 🌙' }] });
});

it.each([
  ['encrypted_archive', readSample('ClueDataDownload-2026-11-10.zip')],
  ['damaged_archive', zipSync({ 'export.xml': HEALTH_XML }).subarray(0, 300)],
  ['damaged_archive', zipSync({ 'export.xml': HEALTH_XML }).fill(0xff, 40, 100)],
  ['newer_version', zipSync({ 'tidelle.json': Buffer.from('{"format":"tidelle","version":2}') })],
  ['workbook', zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') })],
  ['unknown_format', zipSync({ 'photo.jpg': Buffer.from([0xff, 0xd8]) })],
  ['not_utf8', Buffer.from('Date,Note\n2026-09-03,müde', 'latin1')],
  ['not_utf8', Buffer.from('Date,Note\n2026-09-03,café', 'latin1')],
  [
    'no_records',
    zipSync({
      ...HEALTH_ENTRIES,
      'apple_health_export/vienti.xml': Buffer.from('<HealthData></HealthData>'),
    }),
  ],
  ['no_records', Buffer.alloc(0)],
])('rejects a file as %s', async (reason, bytes) => {
  expect(await importBytes(bytes)).toEqual({ kind: 'rejected', reason });
});

it('returns a result for a ZIP with any one byte changed', async () => {
  const archive = readSample('apple-health-zip64.zip');
  const property = fc.property(fc.nat(archive.length - 1), fc.nat(255), async (offset, value) => {
    const changedArchive = Buffer.from(archive).fill(value, offset, offset + 1);

    expect(await importBytes(changedArchive)).not.toBeNull();
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it('does not report a read error as a damaged ZIP', async () => {
  const archive = zipSync(HEALTH_ENTRIES);
  const file = createFile(archive);
  file.readBytes.mockResolvedValueOnce(archive).mockRejectedValueOnce(new Error('I/O error'));

  await expect(readImportFile(file, { today: TODAY })).rejects.toThrow('I/O error');
});

it('rejects text above 100 MB after one chunk', async () => {
  const file = { ...createFile(Buffer.alloc(200_000, 'a'), 65_536), byteCount: 100_000_001 };

  expect(await readImportFile(file, { today: TODAY })).toMatchObject({ reason: 'too_large' });
  // The first read checks for a ZIP signature.
  expect(file.readBytes).toHaveBeenCalledTimes(2);
});

it.each([
  [4_000_000_000, 'parsed'],
  [4_000_000_001, 'rejected'],
])('treats Apple Health XML of %d bytes as %s', async (byteCount, kind) => {
  const file = { ...createFile(HEALTH_XML), byteCount };

  expect(await readImportFile(file, { today: TODAY })).toMatchObject({ kind });
});

it('reports progress after each chunk', async () => {
  const onProgress = jest.fn();

  await readImportFile(createFile(Buffer.alloc(200, 'a'), 100), { today: TODAY, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it.each([
  ['XML', HEALTH_XML],
  ['a ZIP', zipSync(HEALTH_ENTRIES)],
])('resolves to null when the signal is aborted while reading %s', async (_description, bytes) => {
  const controller = new AbortController();
  const options = { today: TODAY, signal: controller.signal, onProgress: () => controller.abort() };

  expect(await readImportFile(createFile(bytes), options)).toBeNull();
});
