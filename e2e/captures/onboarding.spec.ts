import { createEmail, getDate } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { SMALL_PHONE, test } from '../support/fixtures';
import { acceptDisclaimer } from '../support/onboarding';

test('sign-in and onboarding', async ({ openDevice }) => {
  const email = createEmail();
  const device = await openDevice();
  await device.expectText('Tidelle');
  await device.captureScreen('welcome-default');
  await device.tapControl('Email me a code');
  await device.captureScreen('welcome-invalid');
  await device.fillField('Email', email);
  await device.tapControl('Email me a code');
  await device.fillField('Code', '00000000');
  await device.expectText(/doesn’t match/);
  await device.captureScreen('code-incorrect');

  const pullRelease = Promise.withResolvers<undefined>();
  await device.page.route(`${API_URL}/sync/pull*`, (route) =>
    pullRelease.promise.then(() => route.abort()),
  );
  await device.enterEmailCode(email);
  await device.expectText('Getting things ready');
  await device.captureScreen('first-sync-loading');
  pullRelease.resolve(undefined);
  await device.expectText('We couldn’t fetch your data');
  await device.captureScreen('first-sync-failed');
  await device.page.unrouteAll();
  await device.runSync();

  await device.expectText('I understand');
  await device.captureScreen('consent-default');
  await acceptDisclaimer(device);
  await device.selectDate(getDate(-4));
  await device.captureScreen('last-period-selected');
  await device.tapControl('Continue');
  await device.captureScreen('typical-length-default');
});

test('welcome on a small phone', async ({ openDevice }) => {
  const device = await openDevice(undefined, SMALL_PHONE);
  await device.expectText('Tidelle');
  await device.captureScreen('welcome-small');
});
