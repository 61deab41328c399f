import type { AudioSource, AudioStatus } from 'expo-audio';
import { useState } from 'react';

const LOOP_SECONDS = 30;

type StatusEvent = Pick<
  AudioStatus,
  'currentTime' | 'duration' | 'playing' | 'isBuffering' | 'error'
>;

/** The part of `AudioPlayer` that the app uses. Time passes only through `advancePlayback`. */
class MockAudioPlayer {
  source: AudioSource = null;
  paused = true;
  loop = false;
  volume = 1;
  currentTime = 0;
  readonly setActiveForLockScreen = jest.fn();
  readonly clearLockScreenControls = jest.fn();
  private readonly listeners: ((event: StatusEvent) => void)[] = [];

  readonly play = jest.fn(() => {
    this.paused = false;
    this.emitStatus();
  });

  pause(): void {
    this.paused = true;
    this.emitStatus();
  }

  replace(source: AudioSource): void {
    this.source = source;
    this.currentTime = 0;
  }

  addListener(_eventName: 'playbackStatusUpdate', listener: (event: StatusEvent) => void): void {
    this.listeners.push(listener);
  }

  emitStatus(overrides?: Partial<StatusEvent>): void {
    const event = {
      currentTime: this.currentTime,
      duration: LOOP_SECONDS,
      playing: !this.paused,
      isBuffering: false,
      error: null,
      ...overrides,
    };
    for (const listener of this.listeners) listener(event);
  }

  /** Emits one status event per second of playback, until the player is paused. */
  advancePlayback(seconds: number): void {
    for (let second = 0; second < seconds && !this.paused; second++) {
      this.currentTime = (this.currentTime + 1) % LOOP_SECONDS;
      this.emitStatus();
    }
  }
}

let latestPlayer: MockAudioPlayer | undefined;

export const setAudioModeAsync = jest.fn(() => Promise.resolve());

export const createAudioPlayer = jest.fn(() => (latestPlayer = new MockAudioPlayer()));

export function useAudioPlayer(): MockAudioPlayer {
  return useState(createAudioPlayer)[0];
}

export function getLatestAudioPlayer(): MockAudioPlayer {
  if (!latestPlayer) throw new Error('no audio player has been created');
  return latestPlayer;
}
