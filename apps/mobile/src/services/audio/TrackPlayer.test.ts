import '../../i18n';

import type { Track } from '@tidelle/api-client';

import { RAIN_TRACK, TIDE_TRACK } from '../../../test/audio';
import {
  createAudioPlayer,
  getLatestAudioPlayer,
  setAudioModeAsync,
} from '../../../test/expoAudioMock';
import { TrackPlayer } from './TrackPlayer';

function createPlayer() {
  return new TrackPlayer({ resolvePlaybackUri: async (track: Track) => track.fileName });
}

async function startPlayback() {
  const player = createPlayer();
  await player.playTrack(RAIN_TRACK);
  return { player, nativePlayer: getLatestAudioPlayer(), getState: player.store.getState };
}

beforeEach(() => jest.clearAllMocks());

it('requests exclusive background audio', async () => {
  await startPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'doNotMixPersistent',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

it('shows the track on the lock screen', async () => {
  const { nativePlayer } = await startPlayback();

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Night rain', artist: 'Tidelle' },
    { isLiveStream: true },
  );
});

it('uses one native player for every track', async () => {
  const { player, nativePlayer } = await startPlayback();

  await player.playTrack(TIDE_TRACK);

  expect(nativePlayer).toMatchObject({
    source: { uri: TIDE_TRACK.fileName },
    loop: true,
    paused: false,
  });
});

it('accumulates playing time across repetitions of the loop', async () => {
  const { nativePlayer, getState } = await startPlayback();

  nativePlayer.advancePlayback(100);

  expect(getState().elapsedSeconds).toBe(100);
});

it('fades out before the end', async () => {
  const { nativePlayer } = await startPlayback();

  nativePlayer.advancePlayback(1790);

  expect(nativePlayer.volume).toBe(0.25);
});

it('ends after the duration of the track', async () => {
  const { nativePlayer, getState } = await startPlayback();

  nativePlayer.advancePlayback(1800);

  expect(getState().status).toBe('finished');
  expect(nativePlayer.paused).toBe(true);
});

it('replays a finished track at full volume', async () => {
  const { player, nativePlayer } = await startPlayback();
  nativePlayer.advancePlayback(1800);

  await player.playTrack(RAIN_TRACK);

  expect(nativePlayer).toMatchObject({ paused: false, volume: 1 });
});

it.each([5, 60])('ends after a sleep timer of %i minutes', async (minutes) => {
  const { player, nativePlayer, getState } = await startPlayback();

  player.setSleepTimer(minutes);
  nativePlayer.advancePlayback(7200);

  expect(getState()).toMatchObject({ status: 'finished', elapsedSeconds: minutes * 60 });
});

it('follows a pause from the lock screen', async () => {
  const { nativePlayer, getState } = await startPlayback();

  nativePlayer.pause();

  expect(getState().status).toBe('paused');
});

it('resumes at the paused time', async () => {
  const { player, nativePlayer, getState } = await startPlayback();
  nativePlayer.advancePlayback(40);
  player.pausePlayback();

  await player.playTrack(RAIN_TRACK);

  expect(getState()).toMatchObject({ status: 'playing', elapsedSeconds: 40 });
});

it('reports buffering', async () => {
  const { nativePlayer, getState } = await startPlayback();

  nativePlayer.emitStatus({ isBuffering: true });

  expect(getState().status).toBe('buffering');
});

it('stays failed when a status event follows an error', async () => {
  const { nativePlayer, getState } = await startPlayback();

  nativePlayer.emitStatus({ error: 'Source error' });
  nativePlayer.emitStatus();

  expect(getState().status).toBe('failed');
});

it('does not start a track that was stopped while loading', async () => {
  const player = createPlayer();

  const playPromise = player.playTrack(RAIN_TRACK);
  player.stopPlayback();
  await playPromise;

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it('plays only the last of two tracks that load at the same time', async () => {
  const player = createPlayer();

  await Promise.all([player.playTrack(RAIN_TRACK), player.playTrack(TIDE_TRACK)]);

  expect(getLatestAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(getLatestAudioPlayer().source).toEqual({ uri: TIDE_TRACK.fileName });
});

it('removes the lock-screen controls on stop', async () => {
  const { player, nativePlayer } = await startPlayback();

  player.stopPlayback();

  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalled();
});
