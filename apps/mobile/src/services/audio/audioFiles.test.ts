import { Directory, File, Paths } from 'expo-file-system';

import { createAudioFiles, type AudioFileRequest } from './audioFiles';

const audioFiles = createAudioFiles();
const request: AudioFileRequest = {
  url: 'https://api.tidelle.test/tracks/rain/file',
  headers: { Authorization: 'Bearer token' },
  fileName: 'rain.wav',
  sizeBytes: 4,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function mockDownload(content: string, error?: Error) {
  return jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination, options) => {
      const file = new File(destination.uri);
      await file.write(content);
      options?.onProgress?.({ bytesWritten: 1, totalBytes: -1 });
      if (error) throw error;
      return file;
    });
}

async function expectNoFiles() {
  expect(new Directory(Paths.cache, 'audio-partial').list()).toEqual([]);
  expect(await audioFiles.findFile('downloads', 'rain.wav')).toBeNull();
}

afterEach(() => audioFiles.clearDirectory('downloads'));

it('moves a complete download into the document directory', async () => {
  mockDownload('RIFF');

  const uri = await audioFiles.fetchFile('downloads', request);

  expect(uri).toBe(new File(Paths.document, 'audio-downloads', 'rain.wav').uri);
  expect(await new File(uri).text()).toBe('RIFF');
});

it('passes the headers and the abort signal to the download', async () => {
  const downloadSpy = mockDownload('RIFF');

  await audioFiles.fetchFile('downloads', request);

  expect(downloadSpy.mock.lastCall?.[2]).toMatchObject({
    headers: request.headers,
    signal: request.signal,
  });
});

it('reports progress without a Content-Length header', async () => {
  mockDownload('RIFF');

  await audioFiles.fetchFile('downloads', request);

  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});

it('leaves no file after an interrupted download', async () => {
  mockDownload('RI', new Error('connection reset'));

  await expect(audioFiles.fetchFile('downloads', request)).rejects.toThrow('connection reset');

  await expectNoFiles();
});

it('discards a download of the wrong size', async () => {
  mockDownload('RI');

  await expect(audioFiles.fetchFile('downloads', request)).rejects.toThrow('expected 4');

  await expectNoFiles();
});

it.each(['response has status 403', 'response has status: 403'])(
  'extracts the HTTP status from "%s"',
  async (message) => {
    mockDownload('', new Error(`Unable to download a file: ${message}`));

    await expect(audioFiles.fetchFile('downloads', request)).rejects.toMatchObject({ status: 403 });
  },
);

it('deletes a downloaded file', async () => {
  mockDownload('RIFF');
  await audioFiles.fetchFile('downloads', request);

  await audioFiles.deleteFile('downloads', 'rain.wav');

  await expectNoFiles();
});

it('ignores the deletion of a missing file', async () => {
  await expect(audioFiles.deleteFile('downloads', 'rain.wav')).resolves.toBeUndefined();
});
