import type { Track } from '@tidelle/api-client';
import { calculateFadeVolume, calculatePlaybackEnd, measureLoopAdvance } from '@tidelle/core';
import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { t } from 'i18next';

import { createPlayerStore, type PlaybackStatus } from '../../store/playerStore';
import { setTrackAudioMode } from './audioMode';
import type { DownloadManager } from './DownloadManager';

/** In any other status, events of the native player belong to a previous source. */
const LOADED_STATUSES: readonly PlaybackStatus[] = ['buffering', 'playing', 'paused'];

/**
 * Loops one track at a time, independently of any screen. Native status events drive the duration,
 * the fade and the sleep timer, because Android suspends JavaScript timers in the background.
 */
export class TrackPlayer {
  readonly store = createPlayerStore();
  private nativePlayer: AudioPlayer | undefined;
  private loadController: AbortController | undefined;
  private loopPositionSeconds = 0;

  constructor(private readonly downloads: Pick<DownloadManager, 'resolvePlaybackUri'>) {}

  /** Starts `track`, or continues it when it is the current one. Failures appear in `store`. */
  async playTrack(track: Track): Promise<void> {
    const { track: currentTrack, status } = this.store.getState();
    if (currentTrack?.id !== track.id || status === 'finished') {
      this.store.setState({
        elapsedSeconds: 0,
        endSeconds: track.durationSec,
        sleepTimerMinutes: null,
      });
      await this.loadTrack(track);
    } else if (status === 'failed') {
      await this.loadTrack(track);
    } else if (status === 'paused') {
      this.store.setState({ status: 'playing' });
      this.nativePlayer?.play();
    }
  }

  pausePlayback(): void {
    if (!this.isLoaded()) return;
    this.store.setState({ status: 'paused' });
    this.nativePlayer?.pause();
  }

  stopPlayback(): void {
    this.unloadTrack();
    this.store.setState(this.store.getInitialState());
  }

  /** `null` restores the track's own duration. */
  setSleepTimer(sleepTimerMinutes: number | null): void {
    const { track, elapsedSeconds } = this.store.getState();
    if (!track) return;
    const endSeconds = calculatePlaybackEnd(track.durationSec, elapsedSeconds, sleepTimerMinutes);
    this.store.setState({ sleepTimerMinutes, endSeconds });
  }

  private isLoaded(): boolean {
    return LOADED_STATUSES.includes(this.store.getState().status);
  }

  private async loadTrack(track: Track): Promise<void> {
    this.store.setState({ track, status: 'loading', loadProgress: 0, error: null });
    this.unloadTrack();
    this.loadController = new AbortController();
    const { signal } = this.loadController;
    const onProgress = (loadProgress: number) => {
      if (!signal.aborted) this.store.setState({ loadProgress });
    };
    try {
      const uri = await this.downloads.resolvePlaybackUri(track, { signal, onProgress });
      await setTrackAudioMode();
      if (!signal.aborted) this.startLoop(track, uri);
    } catch (error) {
      if (!signal.aborted) this.failPlayback(error);
    }
  }

  private startLoop(track: Track, uri: string): void {
    const player = (this.nativePlayer ??= this.createNativePlayer());
    player.replace({ uri });
    player.loop = true;
    player.volume = 1;
    // The live-stream layout hides the scrubber, which would show the short loop's length.
    player.setActiveForLockScreen(
      true,
      { title: track.title, artist: t('common.appName') },
      { isLiveStream: true },
    );
    this.loopPositionSeconds = 0;
    this.store.setState({ status: 'buffering' });
    player.play();
  }

  private createNativePlayer(): AudioPlayer {
    // Looping does not work in AirPlay's external playback mode.
    const player = createAudioPlayer(null, { allowsExternalPlayback: false });
    player.addListener('playbackStatusUpdate', (event) => this.handleStatusEvent(player, event));
    return player;
  }

  private handleStatusEvent(player: AudioPlayer, event: AudioStatus): void {
    if (!this.isLoaded()) return;
    if (event.error) {
      this.failPlayback(new Error(event.error));
      return;
    }
    const { endSeconds } = this.store.getState();
    const elapsedSeconds = this.advancePosition(event);
    if (elapsedSeconds >= endSeconds) {
      this.store.setState({
        status: 'finished',
        elapsedSeconds: endSeconds,
        sleepTimerMinutes: null,
      });
      this.unloadTrack();
      return;
    }
    player.volume = calculateFadeVolume(endSeconds - elapsedSeconds);
    this.store.setState({ elapsedSeconds, status: this.deriveStatus(player, event) });
  }

  /** Records the position of `event` and returns the total playing time. */
  private advancePosition({ currentTime, duration }: AudioStatus): number {
    const { elapsedSeconds } = this.store.getState();
    if (duration <= 0) return elapsedSeconds;
    const advanceSeconds = measureLoopAdvance(this.loopPositionSeconds, currentTime, duration);
    this.loopPositionSeconds = currentTime;
    return Math.max(0, elapsedSeconds + advanceSeconds);
  }

  private deriveStatus(player: AudioPlayer, event: AudioStatus): PlaybackStatus {
    if (event.isBuffering)
      return this.store.getState().status === 'paused' ? 'paused' : 'buffering';
    // `event.playing` is also false between a play request and the first audible frame.
    return event.playing || !player.paused ? 'playing' : 'paused';
  }

  private failPlayback(error: unknown): void {
    this.store.setState({ status: 'failed', error });
    this.unloadTrack();
  }

  private unloadTrack(): void {
    this.loadController?.abort();
    this.nativePlayer?.pause();
    this.nativePlayer?.clearLockScreenControls();
  }
}
