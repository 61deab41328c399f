import { screen } from '@testing-library/react-native';
import type { Track } from '@tidelle/api-client';

import { MemoryAudioFiles, PREMIUM_TRACK, RAIN_TRACK, TIDE_TRACK } from './audio';
import { FakeApi } from './FakeApi';
import { launchApp, pressControl } from './TestDevice';

/** Launches the app on the Wellbeing tab. */
export async function launchWellbeing({
  api = new FakeApi(),
  tracks = [RAIN_TRACK, TIDE_TRACK, PREMIUM_TRACK],
} = {}) {
  const audioFiles = new MemoryAudioFiles();
  api.setHandler('GET /tracks', () => ({ tracks }));
  const device = await launchApp({ api, services: { audioFiles } });
  await pressControl('Wellbeing', 'tab');
  return { device, audioFiles };
}

export async function downloadTrack({ title }: Track): Promise<void> {
  await pressControl(`Download ${title}`);
  await screen.findByRole('button', { name: `Remove download of ${title}` });
}

/** Opens the player for a 30-minute track and waits for playback. */
export async function playTrack({ title }: Track): Promise<void> {
  await pressControl(new RegExp(`^${title},`));
  await screen.findByText('30:00 left');
}
