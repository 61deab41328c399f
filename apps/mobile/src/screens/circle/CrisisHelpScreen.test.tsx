import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { launchApp, pressControl } from '../../../test/TestDevice';

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function openHelpOffline() {
  const device = await launchApp();
  await device.setOnline(false);
  await device.openScreen('CrisisHelp');
}

it('dials a helpline of the device region while offline', async () => {
  await openHelpOffline();

  await pressControl(/Call 116 123/);

  expect(openURL).toHaveBeenLastCalledWith('tel:116123');
});

it('lists the helplines of a chosen region', async () => {
  await openHelpOffline();

  await pressControl('United States', 'radio');

  expect(screen.getByText('988 Suicide & Crisis Lifeline')).toBeOnTheScreen();
});

it('shows an error when the device cannot dial', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no handler for scheme tel'));
  await openHelpOffline();

  await pressControl(/Call 116 123/);

  expect(await screen.findByText(/couldn’t open that/)).toBeOnTheScreen();
});

it('keeps the contact address after an offline restart', async () => {
  const device = await launchApp();
  device.api.setHandler('GET /support', () => ({ email: 'help@tidelle.test' }));
  await device.openScreen('CrisisHelp');
  await screen.findByText('help@tidelle.test');

  await device.setOnline(false);
  await device.restart();
  await device.openScreen('CrisisHelp');

  expect(await screen.findByText('help@tidelle.test')).toBeOnTheScreen();
});
