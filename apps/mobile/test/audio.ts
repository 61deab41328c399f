import type { Track } from '@tidelle/api-client';

import type {
  AudioDirectory,
  AudioFileRequest,
  AudioFiles,
} from '../src/services/audio/audioFiles';

export const RAIN_TRACK: Track = {
  id: 'night-rain',
  title: 'Night rain',
  description: 'Steady rain.',
  kind: 'sound',
  category: 'sleep',
  artwork: 'rain',
  durationSec: 1800,
  premium: false,
  binaural: false,
  fileName: 'night-rain-1.wav',
  sizeBytes: 3_800_000,
};

export const TIDE_TRACK: Track = {
  ...RAIN_TRACK,
  id: 'slow-tide',
  title: 'Slow tide',
  category: 'relax',
  fileName: 'slow-tide-1.wav',
  sizeBytes: 4_600_000,
};

export const PREMIUM_TRACK: Track = {
  ...RAIN_TRACK,
  id: 'deep-night',
  title: 'Deep night',
  kind: 'frequency',
  premium: true,
  binaural: true,
  fileName: 'deep-night-1.wav',
};

export class MemoryAudioFiles implements AudioFiles {
  /** Each URI is `<directory>/<fileName>`. */
  readonly uris = new Set<string>();

  readonly fetchFile = jest.fn(async (directory: AudioDirectory, request: AudioFileRequest) => {
    const uri = `${directory}/${request.fileName}`;
    this.uris.add(uri);
    return uri;
  });

  async findFile(directory: AudioDirectory, fileName: string): Promise<string | null> {
    const uri = `${directory}/${fileName}`;
    return this.uris.has(uri) ? uri : null;
  }

  async deleteFile(directory: AudioDirectory, fileName: string): Promise<void> {
    this.uris.delete(`${directory}/${fileName}`);
  }

  async clearDirectory(directory: AudioDirectory): Promise<void> {
    for (const uri of this.uris) if (uri.startsWith(directory)) this.uris.delete(uri);
  }

  /** Makes the next request report `progress` and then wait until it is aborted. */
  stallNextRequest(progress: number): void {
    this.fetchFile.mockImplementationOnce((_directory, { signal, onProgress }) => {
      onProgress(progress);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('request was aborted'))),
      );
    });
  }
}
