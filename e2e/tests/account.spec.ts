import { createAccount, createEmail, getDate } from '../support/accounts';
import { enableAppLock, setAppVisibility } from '../support/appLock';
import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';

test('an Apple user adds an email and signs in with it on another device', async ({
  openDevice,
}) => {
  const email = createEmail();
  const appleDevice = await openDevice();
  await appleDevice.tapControl('Continue with Apple');
  await completeOnboarding(appleDevice, getDate(-10));
  await appleDevice.tapControl('Settings');
  await appleDevice.tapControl(/^Maya/);
  await appleDevice.tapControl(/^Add an email/);
  await appleDevice.signInWithEmail(email);
  await appleDevice.expectText(email);
  await appleDevice.runSync();

  const otherDevice = await openDevice();
  await otherDevice.signInWithEmail(email);

  await otherDevice.expectText('Day 11');
});

test('deleting the account erases another device at its next sync', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  const otherDevice = await openDevice(account);
  await device.tapControl('Settings');
  await device.tapControl('Delete account');
  await device.tapControl('Delete my account');
  await device.tapControl('Delete for good');
  await device.expectText('Your account is deleted');

  await otherDevice.runSync();
  await otherDevice.restart();

  await otherDevice.expectText('Email me a code');
});

test('signing out on all devices ends the session of another device', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  const otherDevice = await openDevice(account);
  await device.openScreen('Account');
  await device.tapControl('Sign out on all devices');
  await device.expectText('Sign out on all devices?');
  await device.tapControl('Sign out');
  await device.expectText('Email me a code');

  await otherDevice.runSync();

  await otherDevice.expectText('Sign in to keep syncing');
});

test('an open sheet keeps its text while the app is locked', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await enableAppLock(device);
  await device.openScreen('Account');
  await device.tapControl(/^Display name/);
  await device.fillField('Display name', 'Unsaved');
  await device.callService('deviceLock', 'setResult', 'cancelled');
  await setAppVisibility(device, 'hidden');
  await setAppVisibility(device, 'visible');
  await device.expectText('Tidelle is locked');

  await device.callService('deviceLock', 'setResult', 'authenticated');
  await device.tapControl('Unlock');

  await expect(device.getControl('Display name', 'textbox')).toHaveValue('Unsaved');
});
