import { createAccount } from '../support/accounts';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

/** The player derives this time from the audio element's position, not from a clock. */
const THREE_OR_MORE_SECONDS = /^0:(0[3-9]|[1-5]\d)$/;

async function downloadTrack(device: Device, title: string) {
  await device.tapControl('Wellbeing', 'tab');
  await device.tapControl(`Download ${title}`);
  await expect(device.getControl(`Remove download of ${title}`)).toBeVisible();
}

test('acceptance 6: a downloaded sleep track plays in airplane mode', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await downloadTrack(device, 'Night rain');
  await device.restart();
  await device.getControl('Wellbeing', 'tab').waitFor();

  await device.setOffline(true);
  await device.tapControl('Wellbeing', 'tab');
  await device.expectText('Offline');
  await device.tapControl('Night rain, Sleep, 30 min, Downloaded');

  await device.expectText(THREE_OR_MORE_SECONDS);
});

test('a locked track plays after a purchase', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tapControl('Wellbeing', 'tab');

  await device.tapControl('Embers, Rest, 20 min, Premium');
  await device.tapControl(/^Subscribe for/);
  await device.tapControl('Continue');

  await device.expectText(THREE_OR_MORE_SECONDS);
});

test('playback continues on another tab past the end of the loop', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tapControl('Wellbeing', 'tab');

  // The loop is 16 seconds long and the track 45 minutes.
  await device.tapControl(/^Pink noise/);
  await device.tapControl('Close');
  await device.tapControl('Calendar', 'tab');

  await expect(device.getText(/^44:[0-3]\d left$/)).toBeVisible({ timeout: 90_000 });
});

test('guided breathing runs offline', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.setOffline(true);
  await device.tapControl('Wellbeing', 'tab');

  await device.tapControl('4-4 breathing');
  await device.tapControl('Begin');

  await device.expectText('Breathe out');
});
