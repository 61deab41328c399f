import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** `downloads` is permanent. The system may purge `cache` and `partial`. */
export type AudioDirectory = 'downloads' | 'cache' | 'partial';

export interface AudioFileRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  sizeBytes: number;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface AudioFiles {
  /** Returns a playable URI, or `null` when the file does not exist. */
  findFile(directory: AudioDirectory, fileName: string): Promise<string | null>;
  /** Returns a playable URI. A failed or aborted request leaves no file. */
  fetchFile(directory: AudioDirectory, request: AudioFileRequest): Promise<string>;
  deleteFile(directory: AudioDirectory, fileName: string): Promise<void>;
  clearDirectory(directory: AudioDirectory): Promise<void>;
}

export class AudioHttpError extends Error {
  constructor(readonly status: number) {
    super(`audio request returned HTTP status ${status}`);
  }
}

/** expo-file-system reports the status only in its message, with a colon on Android. */
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

function convertDownloadError(error: unknown): unknown {
  const match = error instanceof Error ? HTTP_STATUS_PATTERN.exec(error.message) : null;
  return match ? new AudioHttpError(Number(match[1])) : error;
}

// The iOS container path can change on update, so paths are resolved on each use.
function getDirectory(name: AudioDirectory): Directory {
  return new Directory(name === 'downloads' ? Paths.document : Paths.cache, `audio-${name}`);
}

function createDirectory(name: AudioDirectory): Directory {
  const directory = getDirectory(name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

async function fetchFile(directory: AudioDirectory, request: AudioFileRequest): Promise<string> {
  const { url, headers, fileName, sizeBytes, signal, onProgress } = request;
  const partialFile = new File(createDirectory('partial'), randomUUID());
  try {
    await File.downloadFileAsync(url, partialFile, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(Math.min(1, bytesWritten / sizeBytes)),
    });
    if (partialFile.size !== sizeBytes)
      throw new Error(`${fileName} has ${partialFile.size} bytes, expected ${sizeBytes}`);
    const destination = new File(createDirectory(directory), fileName);
    await partialFile.move(destination, { overwrite: true });
    return destination.uri;
  } catch (error) {
    await deleteEntry(partialFile);
    throw convertDownloadError(error);
  }
}

export function createAudioFiles(): AudioFiles {
  return {
    findFile(directory, fileName) {
      const file = new File(getDirectory(directory), fileName);
      return Promise.resolve(file.exists ? file.uri : null);
    },
    fetchFile,
    deleteFile: (directory, fileName) => deleteEntry(new File(getDirectory(directory), fileName)),
    clearDirectory: (directory) => deleteEntry(getDirectory(directory)),
  };
}
