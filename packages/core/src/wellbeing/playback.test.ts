import {
  calculateFadeVolume,
  calculatePlaybackEnd,
  getTrackAccess,
  measureLoopAdvance,
} from './playback';

const OFFLINE_FREE_TRACK = {
  requiresPremium: false,
  isPremium: false,
  isOnDevice: false,
  isOnline: false,
};

it('needs a connection for a track that is not on the device', () => {
  expect(getTrackAccess(OFFLINE_FREE_TRACK)).toBe('needsConnection');
});

it('allows a track on the device while offline', () => {
  expect(getTrackAccess({ ...OFFLINE_FREE_TRACK, isOnDevice: true })).toBe('playable');
});

it('locks a premium track on the device without premium', () => {
  expect(getTrackAccess({ ...OFFLINE_FREE_TRACK, isOnDevice: true, requiresPremium: true })).toBe(
    'locked',
  );
});

it('measures an advance across the loop point', () => {
  expect(measureLoopAdvance(29.75, 0.25, 30)).toBe(0.5);
});

it('treats a late position from before the loop point as a small reversal', () => {
  expect(measureLoopAdvance(0.25, 29.75, 30)).toBe(-0.5);
});

it('counts a sleep timer from the current playing time', () => {
  expect(calculatePlaybackEnd(1800, 100, 5)).toBe(400);
});

it('restores the duration of the track without a sleep timer', () => {
  expect(calculatePlaybackEnd(1800, 100, null)).toBe(1800);
});

it('leaves time to fade when a timer is removed after the duration of the track', () => {
  expect(calculatePlaybackEnd(1800, 5000, null)).toBe(5020);
});

it.each([
  [600, 1],
  [10, 0.25],
  [-1, 0],
])('fades the volume with %i seconds left to %d', (remainingSeconds, expectedVolume) => {
  expect(calculateFadeVolume(remainingSeconds)).toBe(expectedVolume);
});
