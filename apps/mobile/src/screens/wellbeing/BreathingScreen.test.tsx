import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { RAIN_TRACK } from '../../../test/audio';
import { getLatestAudioPlayer, setAudioModeAsync } from '../../../test/expoAudioMock';
import { launchApp, pressControl, type TestDevice } from '../../../test/TestDevice';
import { launchWellbeing, playTrack } from '../../../test/wellbeing';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openBreathing() {
  const device = await launchApp();
  await device.openScreen('Breathing', { pattern: 'fourSevenEight' });
  return device;
}

async function startSession() {
  const device = await openBreathing();
  await pressControl('Begin');
  return device;
}

function advanceClock(device: TestDevice, seconds: number) {
  device.now = new Date(device.now.getTime() + seconds * 1000);
}

afterEach(() => focusManager.setFocused(undefined));

it('shows the steps of the selected pattern', async () => {
  await openBreathing();

  await pressControl('Box', 'radio');

  expect(await screen.findAllByText('Hold 4')).toHaveLength(2);
});

it('derives the instruction and countdown from elapsed time', async () => {
  const device = await startSession();

  advanceClock(device, 13);

  expect(await screen.findByText('Breathe out')).toBeOnTheScreen();
  expect(screen.getByText('6')).toBeOnTheScreen();
});

it('does not count paused time', async () => {
  const device = await startSession();
  await pressControl('Pause');
  advanceClock(device, 600);

  await pressControl('Resume');
  advanceClock(device, 1);

  expect(await screen.findByText('2:50 left')).toBeOnTheScreen();
});

it('pauses when the app leaves the foreground', async () => {
  await startSession();

  await act(async () => focusManager.setFocused(false));

  expect(await screen.findByText('Paused', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('announces each step to a screen reader', async () => {
  const device = await startSession();

  advanceClock(device, 4);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Hold for 7'),
  );
});

it('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();

  await startSession();

  expect(useKeepAwake).toHaveBeenCalled();
});

it('plays one tone for each step', async () => {
  const device = await startSession();
  advanceClock(device, 1);
  await screen.findByText('2:50 left');

  advanceClock(device, 3);
  await screen.findByText('Hold');

  await waitFor(() => expect(getLatestAudioPlayer().play).toHaveBeenCalledTimes(2));
});

it('plays no tone when tones are off', async () => {
  await openBreathing();
  await fireEvent(await screen.findByLabelText('Soft tones'), 'valueChange', false);

  await pressControl('Begin');

  expect(getLatestAudioPlayer().play).not.toHaveBeenCalled();
});

it.each([
  ['playing', 10, 'doNotMixPersistent'],
  ['finished', RAIN_TRACK.durationSec, 'mixWithOthers'],
])('sets the audio mode for a %s track', async (_status, playedSeconds, interruptionMode) => {
  const { device } = await launchWellbeing();
  await playTrack(RAIN_TRACK);
  await act(async () => getLatestAudioPlayer().advancePlayback(playedSeconds));
  await device.openScreen('Breathing', { pattern: 'box' });

  await pressControl('Begin');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ interruptionMode }));
});

it('summarizes a finished session', async () => {
  const device = await startSession();

  advanceClock(device, 171);

  expect(await screen.findByLabelText('Breaths: 9')).toBeOnTheScreen();
});

it('remembers the chosen length after a restart', async () => {
  const device = await openBreathing();
  await pressControl('More minutes');
  await pressControl('More minutes');

  await device.restart();
  await device.openScreen('Breathing', { pattern: 'box' });

  expect(await screen.findByText('5')).toBeOnTheScreen();
});
