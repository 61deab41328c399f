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

function createFile(bytes: Uint8Array, chunkByteCount = 100) {
  let offset = 0;
  const readChunk = jest.fn(async () => {
    offset += chunkByteCount;
    return bytes.subarray(offset - chunkByteCount, offset);
  });
  return { byteCount: bytes.length, readChunk };
}

function readBytes(bytes: Uint8Array, chunkByteCount?: number) {
  return readImportFile(createFile(bytes, chunkByteCount), { today: TODAY });
}

/** A streaming writer stores each size in a data descriptor after the entry. */
function createStreamedArchive(entries: Record<string, Uint8Array>): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(name);
    archive.add(entry);
    entry.push(bytes, true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

it.each([
  ['XML', HEALTH_XML],
  ['a ZIP with localized names', zipSync(HEALTH_ENTRIES)],
  ['an uncompressed ZIP', zipSync(HEALTH_ENTRIES, { level: 0 })],
  ['a ZIP with data descriptors', createStreamedArchive(HEALTH_ENTRIES)],
])('reads Apple Health from %s', async (_description, bytes) => {
  expect(await readBytes(bytes)).toEqual(parseValidText(HEALTH_XML.toString()));
});

it('finds the Clue measurements in a ZIP without a password', async () => {
  const archive = zipSync({
    'cycle_attributes.json': Buffer.from('[]'),
    'measurements.json': readSample('clue-measurements.json'),
  });

  expect(await readBytes(archive)).toMatchObject({ kind: 'parsed', source: 'clue' });
});

it('decodes a character that is split between chunks', async () => {
  const result = await readBytes(Buffer.from('Date,Note\n2026-09-03,müde 🌙'), 1);

  expect(result).toMatchObject({ dayEntries: [{ note: 'müde 🌙' }] });
});

it.each([
  ['encrypted_archive', readSample('ClueDataDownload-2026-11-10.zip')],
  ['damaged_archive', zipSync({ 'export.xml': HEALTH_XML }).subarray(0, 300)],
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
  expect(await readBytes(bytes)).toEqual({ kind: 'rejected', reason });
});

it('rejects text above 100 MB after one chunk', async () => {
  const file = { ...createFile(Buffer.alloc(200_000, 'a'), 65_536), byteCount: 100_000_001 };

  expect(await readImportFile(file, { today: TODAY })).toMatchObject({ reason: 'too_large' });
  expect(file.readChunk).toHaveBeenCalledTimes(1);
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

  await readImportFile(createFile(Buffer.alloc(200, 'a')), { today: TODAY, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('resolves to null when the signal is aborted', async () => {
  const controller = new AbortController();
  const options = { today: TODAY, signal: controller.signal, onProgress: () => controller.abort() };

  expect(await readImportFile(createFile(HEALTH_XML), options)).toBeNull();
});
