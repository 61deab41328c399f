import { disclaimer } from '../../apps/mobile/src/i18n/en/disclaimer';
import { createAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { closeSheet, createLink, openViewerPage } from '../support/sharing';

async function shareCycle(device: Device): Promise<Device> {
  await device.tapControl('Settings');
  await device.tapControl(/Share cycle/);
  const url = await createLink(device, 'Alex');
  await closeSheet(device);
  return openViewerPage(device, url);
}

test('acceptance 10: a revoked link shows "Link expired"', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }));
  const viewer = await shareCycle(device);
  await viewer.expectText('Expected in 19 days');

  await device.tapControl('Revoke link for Alex');
  await device.tapControl('Revoke link');
  await device.expectText('Link revoked');
  const response = await viewer.page.reload();

  expect(response?.status()).toBe(410);
  await viewer.expectText('Link expired');
});

test('a link is displayed only once', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }));
  const viewer = await shareCycle(device);

  await device.tapControl('Create a link');

  await device.expectText('Who is it for?');
  await expect(device.getText(viewer.page.url())).toHaveCount(0);
});

test('a new period reaches the viewer page', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true, cycleDay: 28 }));
  const viewer = await shareCycle(device);
  await viewer.expectText('PMS');
  await device.restart();

  await device.tapControl('Period started');
  await device.tapControl('Started today');

  await expect(async () => {
    await viewer.page.reload();
    expect(await viewer.page.getByRole('heading', { level: 1 }).innerText()).toBe('Period');
  }).toPass();
});

for (const [state, cycleDay] of Object.entries({ predicted: 11, late: 33 })) {
  test(`the viewer page of a ${state} cycle has the app's disclaimer`, async ({ openDevice }) => {
    const device = await openDevice(await createAccount({ isPremium: true, cycleDay }));

    const viewer = await shareCycle(device);

    await expect(viewer.getControl(disclaimer.title, 'complementary')).toHaveText(
      disclaimer.summary,
    );
  });
}

test('the content security policy admits the inline stylesheet', async ({ page }) => {
  await page.goto(`${API_URL}/v/unknown`);

  await expect(page.locator('body')).toHaveCSS('font-family', /Plus Jakarta Sans/);
});
