import type { Track } from '@tidelle/api-client';
import { createStore } from 'zustand';

export type PlaybackStatus =
  'idle' | 'loading' | 'buffering' | 'playing' | 'paused' | 'finished' | 'failed';

export interface PlayerState {
  /** `null` exactly when `status` is `idle`. */
  track: Track | null;
  status: PlaybackStatus;
  /** The fetched fraction of the file while `status` is `loading`. */
  loadProgress: number;
  /** Playing time over all repetitions of the loop. */
  elapsedSeconds: number;
  /** The value of `elapsedSeconds` at which playback ends. */
  endSeconds: number;
  sleepTimerMinutes: number | null;
  /** The cause while `status` is `failed`. */
  error: unknown;
}

export function createPlayerStore() {
  return createStore<PlayerState>(() => ({
    track: null,
    status: 'idle',
    loadProgress: 0,
    elapsedSeconds: 0,
    endSeconds: 0,
    sleepTimerMinutes: null,
    error: null,
  }));
}

/** Reports whether a track is active or can resume without loading again. */
export function selectIsInProgress(state: PlayerState): boolean {
  return selectIsActive(state) || state.status === 'paused';
}

/** Reports whether audio is playing or will play without another action. */
export function selectIsActive({ status }: PlayerState): boolean {
  return status === 'loading' || status === 'buffering' || status === 'playing';
}
