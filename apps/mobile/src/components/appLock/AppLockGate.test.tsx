import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { fillField, launchApp, pressControl, type TestDevice } from '../../../test/TestDevice';
import type { AuthenticationResult } from '../../services/appLock/deviceLock';

const authenticateUser = jest.fn<Promise<AuthenticationResult>, []>();
const setSnapshotProtection = jest.fn(async () => undefined);

async function openAppLock() {
  const device = await launchApp({
    services: { deviceLock: { authenticateUser, setSnapshotProtection } },
  });
  await device.openScreen('AppLock');
  return device;
}

async function setLockSwitch(isEnabled: boolean) {
  await fireEvent(await screen.findByLabelText('Lock Tidelle'), 'valueChange', isEnabled);
}

/** Later prompts are cancelled unless a test sets another result. */
async function launchWithLock() {
  const device = await openAppLock();
  authenticateUser.mockResolvedValue('authenticated');
  await setLockSwitch(true);
  await screen.findByText('Lock when I leave');
  authenticateUser.mockReset().mockResolvedValue('cancelled');
  return device;
}

async function emitAppStates({ runtime }: TestDevice, ...appStates: AppStateStatus[]) {
  for (const appState of appStates)
    await act(async () => runtime.appLock.handleAppStateChange(appState));
}

it('hides Today after a restart', async () => {
  const device = await launchWithLock();

  await device.restart();

  await screen.findByText('Tidelle is locked');
  expect(screen.getByText('Day 10', { includeHiddenElements: true })).not.toBeVisible();
});

it('hides the content in the app switcher', async () => {
  const device = await launchWithLock();

  await emitAppStates(device, 'inactive');

  expect(screen.queryByText('Lock when I leave')).toBeNull();
});

it('enables native snapshot protection with the lock', async () => {
  await launchWithLock();

  expect(setSnapshotProtection).toHaveBeenLastCalledWith(true);
});

it.each([
  ['sheet', 'Account', /Display name/, 'Save name'],
  ['dialog', 'DeleteAccount', 'Delete my account', 'Delete for good'],
] as const)('hides an open %s', async (_kind, screenName, controlName, text) => {
  const device = await launchWithLock();
  await device.openScreen(screenName);
  await pressControl(controlName);
  await screen.findByText(text);

  await emitAppStates(device, 'background', 'active');

  expect(screen.queryByText(text)).toBeNull();
});

it('keeps unsaved text until the app is unlocked', async () => {
  const device = await launchWithLock();
  await device.openScreen('DayLog', { date: '2026-11-10' });
  await fillField('Note', 'Unsaved');
  await emitAppStates(device, 'background', 'active');
  authenticateUser.mockResolvedValue('authenticated');

  await pressControl('Unlock');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

it('does not reopen a cancelled prompt', async () => {
  const device = await launchWithLock();
  await emitAppStates(device, 'background', 'active');

  await emitAppStates(device, 'inactive', 'active');

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

it('stays locked when the prompt throws', async () => {
  const device = await launchWithLock();
  authenticateUser.mockRejectedValue(new Error('native failure'));

  await emitAppStates(device, 'background', 'active');

  expect(await screen.findByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
});

it('turns the lock off when the device passcode was removed', async () => {
  const device = await launchWithLock();
  authenticateUser.mockResolvedValue('notEnrolled');

  await emitAppStates(device, 'background', 'active');

  expect(await screen.findByText(/App lock is off/)).toBeOnTheScreen();
});

it('stays enabled when turning it off is not authenticated', async () => {
  await launchWithLock();
  authenticateUser.mockResolvedValue('failed');

  await setLockSwitch(false);

  await screen.findByText(/couldn’t confirm it’s you/);
  expect(screen.getByText('Lock when I leave')).toBeOnTheScreen();
});

it('asks for a device passcode before enabling', async () => {
  await openAppLock();
  authenticateUser.mockResolvedValue('notEnrolled');

  await setLockSwitch(true);

  expect(await screen.findByText('Set a screen lock first')).toBeOnTheScreen();
});

it('removes the lock with the local data', async () => {
  const device = await launchWithLock();
  await emitAppStates(device, 'background', 'active');

  await act(() => device.runtime.session.eraseLocalData());

  await waitFor(() => expect(screen.queryByText('Tidelle is locked')).toBeNull());
});
