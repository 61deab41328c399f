import { screen } from '@testing-library/react-native';

import { PREMIUM_TRACK, RAIN_TRACK } from '../../../test/audio';
import { getLatestAudioPlayer } from '../../../test/expoAudioMock';
import { createPremiumApi } from '../../../test/premium';
import { pressControl } from '../../../test/TestDevice';
import { downloadTrack, launchWellbeing, playTrack } from '../../../test/wellbeing';
import { AudioHttpError } from '../../services/audio/audioFiles';

const DATE_AFTER_EXPIRY = '2026-11-12';

async function launchWithExpiringPremium() {
  const api = createPremiumApi({ status: 'canceled', premiumUntil: '2026-11-11T11:00:00Z' });
  const testContext = await launchWellbeing({ api });
  await screen.findByRole('button', { name: 'Download Deep night' });
  return testContext;
}

it('opens the Paywall for a locked track', async () => {
  await launchWellbeing({
    api: createPremiumApi({ status: 'free', planId: undefined, premiumUntil: undefined }),
  });

  await pressControl(/^Deep night,.*Premium$/);

  expect(await screen.findByText('Unwind with the whole library')).toBeOnTheScreen();
});

it('locks a downloaded track when premium ends', async () => {
  const { device } = await launchWithExpiringPremium();
  await downloadTrack(PREMIUM_TRACK);

  await device.setTime(DATE_AFTER_EXPIRY);

  expect(await screen.findByRole('button', { name: /Downloaded.*Premium$/ })).toBeOnTheScreen();
});

it('allows removing a locked download', async () => {
  const { device } = await launchWithExpiringPremium();
  await downloadTrack(PREMIUM_TRACK);
  await device.setTime(DATE_AFTER_EXPIRY);
  await pressControl('Downloads');

  await pressControl('Remove download of Deep night');
  await pressControl('Remove');

  expect(await screen.findByText('Nothing downloaded yet')).toBeOnTheScreen();
});

it('stops a premium track when premium ends', async () => {
  const { device } = await launchWithExpiringPremium();
  await playTrack(PREMIUM_TRACK);

  await device.setTime(DATE_AFTER_EXPIRY);

  expect(getLatestAudioPlayer().paused).toBe(true);
});

it('keeps a free track playing when premium ends', async () => {
  const { device } = await launchWithExpiringPremium();
  await playTrack(RAIN_TRACK);

  await device.setTime(DATE_AFTER_EXPIRY);

  expect(getLatestAudioPlayer().paused).toBe(false);
});

it('explains a track that the server denies', async () => {
  const { audioFiles } = await launchWithExpiringPremium();
  audioFiles.fetchFile.mockRejectedValueOnce(new AudioHttpError(403));

  await pressControl(/^Deep night,/);

  expect(await screen.findByText('This is part of Tidelle Premium.')).toBeOnTheScreen();
});
