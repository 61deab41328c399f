const FADE_OUT_SECONDS = 20;

type TrackAccess = 'playable' | 'locked' | 'needsConnection';

interface TrackAccessInput {
  requiresPremium: boolean;
  isPremium: boolean;
  isOnDevice: boolean;
  isOnline: boolean;
}

export function getTrackAccess(input: TrackAccessInput): TrackAccess {
  if (input.requiresPremium && !input.isPremium) return 'locked';
  return input.isOnDevice || input.isOnline ? 'playable' : 'needsConnection';
}

/**
 * Returns the shortest signed distance between two positions in a loop. A wrap to the start is
 * therefore a small advance, and a position that is reported late is a small negative one.
 */
export function measureLoopAdvance(
  previousSeconds: number,
  currentSeconds: number,
  loopSeconds: number,
): number {
  const difference = currentSeconds - previousSeconds;
  return difference - loopSeconds * Math.round(difference / loopSeconds);
}

/** Returns the playing time at which playback ends. A sleep timer replaces the track's duration. */
export function calculatePlaybackEnd(
  trackSeconds: number,
  elapsedSeconds: number,
  sleepTimerMinutes: number | null,
): number {
  return sleepTimerMinutes === null
    ? Math.max(trackSeconds, elapsedSeconds + FADE_OUT_SECONDS)
    : elapsedSeconds + sleepTimerMinutes * 60;
}

/** Returns an amplitude from 0 to 1. It is squared because a linear fade sounds abrupt at its end. */
export function calculateFadeVolume(remainingSeconds: number): number {
  return Math.min(1, Math.max(0, remainingSeconds / FADE_OUT_SECONDS)) ** 2;
}
