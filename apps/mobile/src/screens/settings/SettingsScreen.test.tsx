import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Profile } from '@tidelle/core';

import { FakeApi, TEST_ACCOUNT } from '../../../test/FakeApi';
import {
  launchApp,
  pressControl,
  type DeviceOptions,
  type TestDevice,
} from '../../../test/TestDevice';
import { readProfile } from '../../database/repositories/profileRepository';
import { useThemeStore } from '../../store/themeStore';

async function openSettings(options?: DeviceOptions) {
  const device = await launchApp(options);
  await pressControl('Settings');
  await screen.findByText('Your cycle');
  return device;
}

function waitForProfile({ runtime }: TestDevice, expectedFields: Partial<Profile>) {
  return waitFor(async () =>
    expect(await runtime.database.read(readProfile)).toMatchObject(expectedFields),
  );
}

beforeEach(() => {
  useThemeStore.setState({ preference: 'system' });
});

it('stores the choice to hide fertile days', async () => {
  const device = await openSettings();

  await fireEvent(screen.getByLabelText('Hide fertile days'), 'valueChange', true);

  await waitForProfile(device, { hideFertileDays: true });
});

it('stores Sunday as the week start', async () => {
  const device = await openSettings();

  await pressControl(/Week starts on/);
  await pressControl(/Sunday/, 'radio');

  await waitForProfile(device, { weekStart: 0 });
});

it('stores the theme preference', async () => {
  await openSettings();

  await pressControl(/Appearance/);
  await pressControl(/Dark/, 'radio');

  expect(useThemeStore.getState().preference).toBe('dark');
});

it('displays the edited typical length', async () => {
  await openSettings({ profile: { typicalCycleLength: 30 } });

  await pressControl(/Usual cycle length/);
  await pressControl('More days');
  await pressControl('Save');

  expect(await screen.findByText('31 days')).toBeOnTheScreen();
});

it('omits moderation for a member', async () => {
  await openSettings();

  expect(screen.queryByText('Moderation')).toBeNull();
});

it('offers moderation to a moderator', async () => {
  const api = new FakeApi();
  api.setHandler('GET /account', () => ({ ...TEST_ACCOUNT, isModerator: true }));

  await openSettings({ api });

  expect(await screen.findByText('Moderation')).toBeOnTheScreen();
});

it('warns about unsynced changes before signing out', async () => {
  const api = new FakeApi();
  api.isReachable = false;
  await openSettings({ api });

  await pressControl('Sign out');

  expect(await screen.findByText(/\d changes haven’t synced yet/)).toBeOnTheScreen();
});
