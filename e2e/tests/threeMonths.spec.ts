import { createEmail, getDate } from '../support/accounts';
import { test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';
import { openPaywall, purchasePremium, sendStoreEvent } from '../support/premium';

test('three months of use leave the same prediction on two devices', async ({ openDevice }) => {
  const email = createEmail();
  const device = await openDevice();
  // The scenario starts in the past because the server rejects future dates.
  await device.advanceDays(-90);
  await device.signInWithEmail(email);
  await completeOnboarding(device, getDate(-95));

  await test.step('a late period', async () => {
    await device.advanceDays(26);
    await device.expectText('Late by 3 days');
    await device.tapControl('My period started');
    await device.expectText('Day 1');
  });

  await test.step('a purchase and its expiry', async () => {
    await openPaywall(device);
    await purchasePremium(device, 'Monthly');
    await sendStoreEvent(device, 'expire');
    await device.tapControl('Back');
  });

  await test.step('a week offline after an unlogged period', async () => {
    await device.advanceDays(57);
    await device.setOffline(true);
    await device.advanceDays(5);
    await device.tapControl('My period started');
    await device.tapControl('Add the period');
    await device.tapControl('Save');
    await device.expectText('Period in 31 days');
    await device.advanceDays(2);
    await device.setOffline(false);
    await device.runSync();
  });

  const secondDevice = await openDevice();
  await secondDevice.signInWithEmail(email);
  for (const syncedDevice of [device, secondDevice])
    await syncedDevice.expectText('Period in 29 days');
});
