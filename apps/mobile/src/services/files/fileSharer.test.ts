import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFileSharer } from './fileSharer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { fileName: 'export.csv', mimeType: 'text/csv', text: 'date,flow' };
const DOCUMENT = { fileName: 'report.pdf', html: 'first', paperSize: { width: 595, height: 842 } };
const fileSharer = createFileSharer();

const getSharedFile = () => new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'Print', 'generated.pdf');
    file.create({ intermediates: true });
    await file.write(String(options?.html));
    return { uri: file.uri, numberOfPages: 1 };
  });
});

afterEach(() => fileSharer.deleteTemporaryFiles());

it('shares a text file with its name and MIME type', async () => {
  await fileSharer.shareTextFile(TEXT_FILE);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/export\.csv$/), {
    mimeType: 'text/csv',
  });
});

it('replaces an earlier text file with the same name', async () => {
  await fileSharer.shareTextFile(TEXT_FILE);

  await fileSharer.shareTextFile({ ...TEXT_FILE, text: 'date' });

  expect(await getSharedFile().text()).toBe('date');
});

it('prints at the paper size with a fixed text zoom', async () => {
  await fileSharer.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'first',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('shares the PDF under fileName', async () => {
  await fileSharer.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

it('replaces an earlier PDF with the same name', async () => {
  await fileSharer.sharePdf(DOCUMENT);

  await fileSharer.sharePdf({ ...DOCUMENT, html: 'second' });

  expect(await getSharedFile().text()).toBe('second');
});

it('opens no share sheet when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('print failed'));

  await expect(fileSharer.sharePdf(DOCUMENT)).rejects.toThrow('print failed');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('deletes shared files', async () => {
  await fileSharer.sharePdf(DOCUMENT);

  fileSharer.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});

it.each(['Print', 'DocumentPicker'])(
  'deletes a file in the cache directory %s',
  (directoryName) => {
    const file = new File(Paths.cache, directoryName, 'interrupted');
    file.create({ intermediates: true });

    fileSharer.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);
