import { act, screen } from '@testing-library/react-native';

import { RAIN_TRACK, TIDE_TRACK } from '../../../test/audio';
import { pressControl } from '../../../test/TestDevice';
import { downloadTrack, launchWellbeing } from '../../../test/wellbeing';

async function launchWithDownloads() {
  const testContext = await launchWellbeing();
  await downloadTrack(RAIN_TRACK);
  await downloadTrack(TIDE_TRACK);
  return testContext;
}

it('shows the storage used', async () => {
  await launchWithDownloads();

  await pressControl('Downloads');

  expect(await screen.findByText('8.4 MB')).toBeOnTheScreen();
});

it('removes one download', async () => {
  const { audioFiles } = await launchWithDownloads();
  await pressControl('Downloads');

  await pressControl('Remove download of Night rain');
  await pressControl('Remove');

  await screen.findByText(/^1 track on this phone/);
  expect([...audioFiles.uris]).toEqual([`downloads/${TIDE_TRACK.fileName}`]);
});

it('removes all downloads', async () => {
  const { audioFiles } = await launchWithDownloads();
  await pressControl('Downloads');

  await pressControl('Remove all downloads');
  await pressControl('Remove');

  await screen.findByText('Nothing downloaded yet');
  expect(audioFiles.uris.size).toBe(0);
});

it('keeps the downloads when removal is cancelled', async () => {
  const { audioFiles } = await launchWithDownloads();
  await pressControl('Downloads');

  await pressControl('Remove all downloads');
  await pressControl('Cancel');

  expect(audioFiles.uris.size).toBe(2);
});

it('omits a download whose file is missing', async () => {
  const { audioFiles } = await launchWithDownloads();
  await audioFiles.deleteFile('downloads', RAIN_TRACK.fileName);

  await pressControl('Downloads');

  expect(await screen.findByText(/^1 track on this phone/)).toBeOnTheScreen();
});

it('erases downloads on sign-out', async () => {
  const { device, audioFiles } = await launchWithDownloads();

  await act(() => device.runtime.session.eraseLocalData());

  expect(audioFiles.uris.size).toBe(0);
});
