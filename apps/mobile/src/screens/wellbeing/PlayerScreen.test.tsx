import { act, screen } from '@testing-library/react-native';

import { RAIN_TRACK } from '../../../test/audio';
import { getLatestAudioPlayer } from '../../../test/expoAudioMock';
import { pressControl } from '../../../test/TestDevice';
import { downloadTrack, launchWellbeing, playTrack } from '../../../test/wellbeing';

it('plays the downloaded file while offline', async () => {
  const { device } = await launchWellbeing();
  await downloadTrack(RAIN_TRACK);
  await device.setOnline(false);

  await playTrack(RAIN_TRACK);

  expect(getLatestAudioPlayer().source).toEqual({ uri: `downloads/${RAIN_TRACK.fileName}` });
});

it('fetches a track again when its downloaded file is missing', async () => {
  const { audioFiles } = await launchWellbeing();
  await downloadTrack(RAIN_TRACK);
  audioFiles.uris.clear();

  await playTrack(RAIN_TRACK);

  expect(getLatestAudioPlayer().source).toEqual({ uri: `cache/${RAIN_TRACK.fileName}` });
});

it('reuses the cached file for a second playback', async () => {
  const { audioFiles } = await launchWellbeing();
  await playTrack(RAIN_TRACK);
  await pressControl('Stop');

  await playTrack(RAIN_TRACK);

  expect(audioFiles.fetchFile).toHaveBeenCalledTimes(1);
});

it('shows progress while a track loads', async () => {
  const { audioFiles } = await launchWellbeing();
  audioFiles.stallNextRequest(0.25);

  await pressControl(/^Night rain,/);

  expect(await screen.findByText('Loading 25%')).toBeOnTheScreen();
});

it('retries a track that failed to load', async () => {
  const { audioFiles } = await launchWellbeing();
  audioFiles.fetchFile.mockRejectedValueOnce(new Error('connection reset'));
  await pressControl(/^Night rain,/);
  await screen.findByText(/This sound couldn’t play/);

  await pressControl('Try again');

  expect(await screen.findByText('30:00 left')).toBeOnTheScreen();
});

it('counts down the sleep timer', async () => {
  await launchWellbeing();
  await playTrack(RAIN_TRACK);

  await pressControl('Sleep timer');
  await pressControl(/^15 minutes/, 'radio');
  await act(async () => getLatestAudioPlayer().advancePlayback(10));

  expect(await screen.findByText('14:50 left')).toBeOnTheScreen();
});

it('pauses from the mini player on another tab', async () => {
  await launchWellbeing();
  await playTrack(RAIN_TRACK);
  await pressControl('Close');
  await pressControl('Today', 'tab');

  await pressControl('Pause');

  expect(getLatestAudioPlayer().paused).toBe(true);
});

it('stops when the playing download is removed', async () => {
  await launchWellbeing();
  await downloadTrack(RAIN_TRACK);
  await playTrack(RAIN_TRACK);

  await pressControl('Remove download of Night rain');
  await pressControl('Remove');

  expect(await screen.findByText('Nothing is playing')).toBeOnTheScreen();
});

it('stops on sign-out', async () => {
  const { device } = await launchWellbeing();
  await playTrack(RAIN_TRACK);

  await act(() => device.runtime.session.eraseLocalData());

  expect(getLatestAudioPlayer().paused).toBe(true);
});
