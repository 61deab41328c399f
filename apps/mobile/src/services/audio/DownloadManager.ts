import { getAccount, type Client, type Track } from '@tidelle/api-client';
import { createStore } from 'zustand';

import type { LocalDatabase } from '../../database/LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from '../../database/localValues';
import type { SessionManager } from '../auth/SessionManager';
import {
  AudioHttpError,
  type AudioDirectory,
  type AudioFileRequest,
  type AudioFiles,
} from './audioFiles';

/** Each track as it was when downloaded, so that it stays playable after a catalog change. */
const DOWNLOADED_TRACKS: LocalValue<Track[]> = { key: 'downloadedTracks', defaultValue: [] };

type TransferOptions = Pick<AudioFileRequest, 'signal' | 'onProgress'>;

interface DownloadState {
  tracks: Track[];
  /** Has a fraction from 0 to 1 for each download in progress. */
  progressByTrackId: Record<string, number | undefined>;
}

/** Owns the audio files on the device: the user's downloads and the playback cache. */
export class DownloadManager {
  readonly store = createStore<DownloadState>(() => ({ tracks: [], progressByTrackId: {} }));
  private readonly controllerByTrackId = new Map<string, AbortController>();

  constructor(
    private readonly api: Client,
    private readonly files: AudioFiles,
    private readonly database: LocalDatabase,
    private readonly session: SessionManager,
  ) {}

  /** Publishes the recorded downloads whose files still exist. */
  async refreshDownloads(): Promise<void> {
    const tracks = await this.database.read(async (queries) => {
      const recordedTracks = await readLocalValue(queries, DOWNLOADED_TRACKS);
      const uris = await Promise.all(
        recordedTracks.map(({ fileName }) => this.files.findFile('downloads', fileName)),
      );
      return recordedTracks.filter((_track, index) => uris[index] !== null);
    });
    this.store.setState({ tracks });
  }

  /** Resolves without a download after `cancelDownload`. */
  async downloadTrack(track: Track): Promise<void> {
    if (this.controllerByTrackId.has(track.id) || this.findDownload(track.id)) return;
    const controller = new AbortController();
    const { signal } = controller;
    this.controllerByTrackId.set(track.id, controller);
    this.setProgress(track.id, 0);
    try {
      const onProgress = (progress: number) => this.setProgress(track.id, progress);
      await this.fetchTrack('downloads', track, { signal, onProgress });
      if (signal.aborted) await this.files.deleteFile('downloads', track.fileName);
      else await this.replaceRecord(track.id, track);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      this.controllerByTrackId.delete(track.id);
      this.setProgress(track.id, undefined);
    }
  }

  cancelDownload(trackId: string): void {
    this.controllerByTrackId.get(trackId)?.abort();
  }

  async removeDownload(trackId: string): Promise<void> {
    const download = this.findDownload(trackId);
    if (!download) return;
    await this.files.deleteFile('downloads', download.fileName);
    await this.files.deleteFile('cache', download.fileName);
    await this.replaceRecord(trackId, null);
  }

  /**
   * Returns a local URI for `track`, fetching it into the cache when necessary. A remote source is
   * never played, because Android would request it again for every repetition of the loop.
   */
  async resolvePlaybackUri(track: Track, options: TransferOptions): Promise<string> {
    await this.refreshDownloads();
    const download = this.findDownload(track.id);
    const uri = await (download
      ? this.files.findFile('downloads', download.fileName)
      : this.files.findFile('cache', track.fileName));
    return uri ?? this.fetchTrack('cache', track, options);
  }

  /** Cancels downloads and deletes every audio file. The records are erased with the database. */
  async eraseFiles(): Promise<void> {
    for (const controller of this.controllerByTrackId.values()) controller.abort();
    this.store.setState({ tracks: [] });
    await this.files.clearDirectory('downloads');
    await this.files.clearDirectory('cache');
  }

  private findDownload(trackId: string): Track | undefined {
    return this.store.getState().tracks.find(({ id }) => id === trackId);
  }

  private async fetchTrack(directory: AudioDirectory, track: Track, options: TransferOptions) {
    const { id, fileName, sizeBytes } = track;
    const url = `${String(this.api.getConfig().baseURL)}/tracks/${id}/file`;
    const headers = { Authorization: `Bearer ${this.session.store.getState().token ?? ''}` };
    try {
      return await this.files.fetchFile(directory, {
        url,
        headers,
        fileName,
        sizeBytes,
        ...options,
      });
    } catch (error) {
      // The API client distinguishes an expired session from a deleted account, and ends either.
      if (error instanceof AudioHttpError && error.status === 401)
        await getAccount({ client: this.api });
      throw error;
    }
  }

  private async replaceRecord(trackId: string, track: Track | null): Promise<void> {
    if (!this.session.store.getState().account) return;
    await this.database.write(async (queries) => {
      const recordedTracks = await readLocalValue(queries, DOWNLOADED_TRACKS);
      const otherTracks = recordedTracks.filter(({ id }) => id !== trackId);
      await writeLocalValue(queries, DOWNLOADED_TRACKS, otherTracks.concat(track ?? []));
    });
    await this.refreshDownloads();
  }

  private setProgress(trackId: string, progress: number | undefined): void {
    this.store.setState(({ progressByTrackId }) => ({
      progressByTrackId: { ...progressByTrackId, [trackId]: progress },
    }));
  }
}
