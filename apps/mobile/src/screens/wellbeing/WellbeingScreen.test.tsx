import { screen } from '@testing-library/react-native';

import { RAIN_TRACK } from '../../../test/audio';
import { FakeApi } from '../../../test/FakeApi';
import { pressControl } from '../../../test/TestDevice';
import { downloadTrack, launchWellbeing } from '../../../test/wellbeing';
import { AudioHttpError } from '../../services/audio/audioFiles';

it('lists a track with its category and duration', async () => {
  await launchWellbeing();

  expect(await screen.findByRole('button', { name: 'Slow tide, Relax, 30 min' })).toBeOnTheScreen();
});

it('recommends headphones for a binaural track', async () => {
  await launchWellbeing();

  expect(await screen.findByText('Best with headphones')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await launchWellbeing();

  await pressControl('Relax', 'radio');

  expect(screen.getByText('Slow tide')).toBeOnTheScreen();
  expect(screen.queryByText('Night rain')).not.toBeOnTheScreen();
});

it('shows an empty state for a server without tracks', async () => {
  await launchWellbeing({ tracks: [] });

  expect(await screen.findByText('No sounds here yet')).toBeOnTheScreen();
});

it('loads the library on reconnect after a first visit offline', async () => {
  const api = new FakeApi();
  api.isReachable = false;
  const { device } = await launchWellbeing({ api });
  await screen.findByText('Sounds need a connection');

  await device.setOnline(true);

  expect(await screen.findByText('Night rain')).toBeOnTheScreen();
});

it('shows which tracks can play after an offline restart', async () => {
  const { device } = await launchWellbeing();
  await downloadTrack(RAIN_TRACK);

  await device.setOnline(false);
  await device.restart();
  await pressControl('Wellbeing', 'tab');

  expect(await screen.findByText('Sleep · 30 min · Downloaded')).toBeOnTheScreen();
  expect(screen.getByText('Relax · 30 min · Needs a connection')).toBeOnTheScreen();
});

it('explains a press on a track that needs a connection', async () => {
  const { device } = await launchWellbeing();
  await screen.findByText('Slow tide');
  await device.setOnline(false);

  await pressControl(/^Slow tide,/);

  expect(await screen.findByText(/Connect to play this one/)).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  const { audioFiles } = await launchWellbeing();
  audioFiles.stallNextRequest(0.4);

  await pressControl('Download Night rain');

  expect(await screen.findByText(/Downloading 40%/)).toBeOnTheScreen();
});

it('cancels a download without an error', async () => {
  const { audioFiles } = await launchWellbeing();
  audioFiles.stallNextRequest(0.4);
  await pressControl('Download Night rain');

  await pressControl('Cancel download of Night rain');

  expect(await screen.findByRole('button', { name: 'Download Night rain' })).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('retries a failed download from the toast', async () => {
  const { audioFiles } = await launchWellbeing();
  audioFiles.fetchFile.mockRejectedValueOnce(new Error('connection reset'));
  await pressControl('Download Night rain');
  await screen.findByText('Night rain didn’t download.');

  await pressControl('Retry');

  expect(await screen.findByText(/Downloaded/)).toBeOnTheScreen();
});

it('sends the session token in a header', async () => {
  const { audioFiles } = await launchWellbeing();

  await downloadTrack(RAIN_TRACK);

  expect(audioFiles.fetchFile.mock.lastCall?.[1]).toMatchObject({
    url: 'https://api.tidelle.test/tracks/night-rain/file',
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('ends the session when a download is rejected with status 401', async () => {
  const { device, audioFiles } = await launchWellbeing();
  audioFiles.fetchFile.mockRejectedValueOnce(new AudioHttpError(401));
  device.api.setFailure('GET /account', 401, 'unauthenticated');

  await pressControl('Download Night rain');

  expect(await screen.findByText('Please sign in again from the Today tab.')).toBeOnTheScreen();
  expect(device.runtime.session.store.getState().token).toBeNull();
});
