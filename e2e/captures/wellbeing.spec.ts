import { createAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { SMALL_PHONE, test } from '../support/fixtures';

test('library, player and downloads', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tapControl('Wellbeing', 'tab');
  await device.tapControl('Downloads');
  await device.captureScreen('downloads-empty');
  await device.tapControl('Browse sounds');
  await device.tapControl('Download Night rain');
  await device.tapControl('Download Pink noise');
  await device.tapControl(/^Night rain/);
  await device.expectText('0:02');
  await device.captureScreen('player-playing');
  await device.tapControl('Sleep timer');
  await device.captureScreen('player-sleep-timer');
  await device.tapControl('15 minutes', 'radio');
  await device.getControl('Sleep timer', 'dialog').waitFor({ state: 'detached' });
  await device.tapControl('Close');
  await device.captureScreen('wellbeing-default');

  await device.setOffline(true);
  await device.captureScreen('wellbeing-offline');
  await device.setOffline(false);
  await device.getText(/for relaxation/).scrollIntoViewIfNeeded();
  await device.captureScreen('wellbeing-frequencies');
  await device.tapControl('Downloads');
  await device.captureScreen('downloads-default');
  await device.tapControl('Remove all downloads');
  await device.captureScreen('downloads-remove-question');
});

test('slow and failed transfers', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }));
  await device.page.route(`${API_URL}/tracks/night-rain/file`, () => undefined);
  await device.page.route(`${API_URL}/tracks/slow-tide/file`, (route) => route.abort());
  await device.tapControl('Wellbeing', 'tab');
  await device.tapControl(/^Night rain/);
  await device.captureScreen('player-loading');
  await device.tapControl('Close');
  await device.tapControl(/^Slow tide/);
  await device.captureScreen('player-error');
  await device.tapControl('Close');
  await device.tapControl('Download Night rain');
  await device.tapControl('Download Slow tide');
  await device.captureScreen('wellbeing-download-failed');
});

test('library without data', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.setOffline(true);
  await device.tapControl('Wellbeing', 'tab');
  await device.captureScreen('wellbeing-offline-uncached');
  const { promise: releasePromise, resolve: releaseResponse } = Promise.withResolvers<true>();
  await device.page.route(`${API_URL}/tracks`, async (route) => {
    await releasePromise;
    await route.fulfill({ json: { tracks: [] } });
  });
  await device.setOffline(false);
  await device.captureScreen('wellbeing-loading');
  releaseResponse(true);
  await device.captureScreen('wellbeing-empty');
});

test('breathing', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tapControl('Wellbeing', 'tab');
  await device.tapControl('4-7-8 breathing');
  await device.captureScreen('breathing-setup');
  await device.tapControl('Begin');
  await device.expectText('Hold');
  await device.captureScreen('breathing-running');
  await device.tapControl('Pause');
  await device.captureScreen('breathing-paused');
  await device.tapControl('Resume');
  await device.advanceDays(1);
  await device.captureScreen('breathing-finished');
});

test('locked tracks on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(), SMALL_PHONE);
  await device.tapControl('Wellbeing', 'tab');
  await device.getControl(/^Daydream/).scrollIntoViewIfNeeded();
  await device.captureScreen('wellbeing-locked-small');
});

test('wellbeing on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }), SMALL_PHONE);
  await device.tapControl('Wellbeing', 'tab');
  await device.captureScreen('wellbeing-small');
  await device.tapControl('Box breathing');
  await device.captureScreen('breathing-setup-small');
  await device.tapControl('Begin');
  await device.captureScreen('breathing-running-small');
  await device.tapControl('Close');
  await device.tapControl(/^Clear sky/);
  await device.captureScreen('player-small');
});
