import {
  AudioHttpError,
  type AudioDirectory,
  type AudioFileRequest,
  type AudioFiles,
} from '../../src/services/audio/audioFiles';

function getCacheName(directory: AudioDirectory): string {
  return `audio-${directory}`;
}

async function fetchBlob({ url, headers, sizeBytes, signal, onProgress }: AudioFileRequest) {
  const response = await fetch(url, { headers, signal, cache: 'no-store' });
  if (!response.ok) throw new AudioHttpError(response.status);
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes / sizeBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(progressStream), response).blob();
}

/** Keeps audio in the browser's Cache Storage, which survives a reload. */
export class BrowserAudioFiles implements AudioFiles {
  async findFile(directory: AudioDirectory, fileName: string): Promise<string | null> {
    const response = await caches.match(`/${fileName}`, { cacheName: getCacheName(directory) });
    return response ? URL.createObjectURL(await response.blob()) : null;
  }

  async fetchFile(directory: AudioDirectory, request: AudioFileRequest): Promise<string> {
    const blob = await fetchBlob(request);
    const cache = await caches.open(getCacheName(directory));
    await cache.put(`/${request.fileName}`, new Response(blob));
    return URL.createObjectURL(blob);
  }

  async deleteFile(directory: AudioDirectory, fileName: string): Promise<void> {
    const cache = await caches.open(getCacheName(directory));
    await cache.delete(`/${fileName}`);
  }

  async clearDirectory(directory: AudioDirectory): Promise<void> {
    await caches.delete(getCacheName(directory));
  }
}
