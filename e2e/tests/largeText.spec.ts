import { expect, LARGE_TEXT_PHONE, test } from '../support/fixtures';
import { createLongContentAccount, LONG_STEP_TITLES } from '../support/longHabit';

test('every step can be checked at 200% text', async ({ openDevice }) => {
  const device = await openDevice(await createLongContentAccount(), LARGE_TEXT_PHONE);

  for (const title of LONG_STEP_TITLES) await device.tapControl(title, 'checkbox');

  await device.expectText('All done for today');
});

test('the habit editor keeps Save in view at 200% text', async ({ openDevice }) => {
  const device = await openDevice(await createLongContentAccount(), LARGE_TEXT_PHONE);

  await device.tapControl(/^Stretch/);
  await device.tapControl('Edit habit');

  await expect(device.getControl('Save')).toBeInViewport({ ratio: 1 });
});

test('the late title fits the screen at 200% text', async ({ openDevice }) => {
  const device = await openDevice(await createLongContentAccount(), LARGE_TEXT_PHONE);
  const title = device.getText('Late by 12 days');

  await title.scrollIntoViewIfNeeded();

  await expect(title).toHaveCSS('font-size', '40px');
  await expect(title).toBeInViewport({ ratio: 1 });
});
