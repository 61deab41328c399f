import type { PushBatch } from '@tidelle/api-client';

import { createAccount, getDate } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { enableAppLock, setAppVisibility } from '../support/appLock';
import { SMALL_PHONE, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';

test('settings and account deletion', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true, isModerator: true }));
  await device.tapControl('Settings');
  await device.captureScreen('settings-top');
  await device.tapControl(/^Week starts on/);
  await device.captureScreen('settings-week-start');
  await device.tapControl('Sunday', 'radio');
  await device.getText(/^Tidelle \d/).scrollIntoViewIfNeeded();
  await device.captureScreen('settings-bottom');

  await device.tapControl('Delete account');
  await device.captureScreen('delete-account-default');
  await device.setOffline(true);
  await device.captureScreen('delete-account-offline');
  await device.setOffline(false);
  await device.tapControl('Delete my account');
  await device.captureScreen('delete-account-confirmation');
  await device.tapControl('Delete for good');
  await device.expectText('Your account is deleted');
  await device.captureScreen('delete-account-done');
});

test('account of an Apple user', async ({ openDevice }) => {
  const device = await openDevice();
  await device.expectText('Continue with Apple');
  await device.setOffline(true);
  await device.tapControl('Continue with Apple');
  await device.captureScreen('welcome-apple-offline');
  await device.setOffline(false);
  await device.tapControl('Continue with Apple');
  await completeOnboarding(device, getDate(-4));
  await device.tapControl('Settings');
  await device.tapControl(/^Maya/);
  await device.captureScreen('account-apple');

  await device.tapControl(/^Display name/);
  await device.fillField('Display name', 'Moderator');
  await device.tapControl('Save name');
  await device.expectText(/That name is reserved/);
  await device.captureScreen('account-name-reserved');
  await device.tapControl('Close');
  await device.tapControl(/^Add an email/);
  await device.captureScreen('add-email-default');
  await device.signInWithEmail((await createAccount({ cycleCount: 0 })).email);
  await device.expectText(/already has its own Tidelle account/);
  await device.captureScreen('add-email-in-use');
});

test('sync status', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openScreen('SyncStatus');
  await device.captureScreen('sync-synced');
  await device.setOffline(true);
  await device.openScreen('DayLog', { date: getDate(0) });
  await device.fillField('Note', 'Slept well');
  await device.tapControl(/^Save/);
  await device.expectText('1 change');
  await device.captureScreen('sync-offline');

  await device.page.route(`${API_URL}/sync/push`, (route) => {
    const { records } = route.request().postDataJSON() as PushBatch;
    const results = records.map(() => ({ status: 'rejected', code: 'future_date' }));
    return route.fulfill({ json: { results } });
  });
  await device.setOffline(false);
  await device.expectText('Not everything synced');
  await device.captureScreen('sync-rejected');
  await device.tapControl('Back');
  await device.getControl('Take a look').scrollIntoViewIfNeeded();
  await device.captureScreen('today-rejected-change');
});

test('app lock', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.callService('deviceLock', 'setResult', 'notEnrolled');
  await device.openScreen('AppLock');
  await device.tapControl('Lock Tidelle', 'switch');
  await device.captureScreen('app-lock-no-passcode');
  await device.callService('deviceLock', 'setResult', 'authenticated');
  await enableAppLock(device);
  await device.captureScreen('app-lock-enabled');

  await device.callService('deviceLock', 'setResult', 'failed');
  await device.openScreen('DeleteAccount');
  await device.tapControl('Delete my account');
  await setAppVisibility(device, 'hidden');
  await device.captureScreen('app-lock-cover');
  await setAppVisibility(device, 'visible');
  await device.captureScreen('app-lock-failed');
});

test('settings with a long name on a small phone', async ({ openDevice }) => {
  const displayName = 'Wilhelmina Maximiliane Okonkwo';
  const device = await openDevice(
    await createAccount({ displayName, isPremium: true }),
    SMALL_PHONE,
  );
  for (const [screenName, captureName] of [
    ['Settings', 'settings-small'],
    ['Account', 'account-small'],
    ['SyncStatus', 'sync-small'],
    ['AppLock', 'app-lock-small'],
    ['DeleteAccount', 'delete-account-small'],
  ] as const) {
    await device.openScreen(screenName);
    await device.captureScreen(captureName);
  }
});
