import { createAccount, getDate } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { SMALL_PHONE, test } from '../support/fixtures';
import { closeSheet, createLink, openViewerPage } from '../support/sharing';

test('share cycle screens', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }));
  await device.openScreen('ShareCycle');
  await device.expectText('Keep someone in the loop');
  await device.captureScreen('share-empty');
  await device.tapControl('Create a link');
  await device.tapControl('Create link');
  await device.captureScreen('share-form-error');
  await closeSheet(device);
  await createLink(device, 'Alex');
  await device.captureScreen('share-created');
  await closeSheet(device);
  await createLink(device, 'Mum');
  await closeSheet(device);
  await device.captureScreen('share-list');
  await device.tapControl('Revoke link for Alex');
  await device.captureScreen('share-revoke');

  await device.setOffline(true);
  await device.restart();
  await device.openScreen('ShareCycle');
  await device.captureScreen('share-offline');
});

test('share cycle with long labels on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true }), SMALL_PHONE);
  await device.openScreen('ShareCycle');
  await createLink(device, 'Alexandria Montgomery-Featherstonehaugh');
  await device.captureScreen('share-created-small');
  for (const label of ['Mum', 'Dr Okafor', 'Priya', 'Noor']) {
    await closeSheet(device);
    await createLink(device, label);
  }
  await closeSheet(device);
  await device.captureScreen('share-limit-small');
});

test('share cycle without premium', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openScreen('ShareCycle');
  await device.captureScreen('share-locked');
  await device.tapControl('Back');

  const shares = [{ id: 'share-1', label: 'Alex', createdAt: getDate(-60) }];
  await device.page.route(`${API_URL}/shares`, (route) =>
    route.fulfill({ json: { shares, revokesAt: getDate(24) } }),
  );
  await device.openScreen('ShareCycle');
  await device.captureScreen('share-paused');
});

for (const [state, cycleDay] of Object.entries({ period: 2, fertile: 11, pms: 27, none: 33 })) {
  test(`viewer page: ${state}`, async ({ openDevice }) => {
    const device = await openDevice(await createAccount({ isPremium: true, cycleDay }));
    await device.openScreen('ShareCycle');
    const viewer = await openViewerPage(device, await createLink(device, 'Alex'));
    await viewer.captureScreen(`viewer-${state}`);
  });
}

test('viewer page sizes and expiry', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true, cycleDay: 15 }));
  await device.openScreen('ShareCycle');
  const url = await createLink(device, 'Alex');
  const viewer = await openViewerPage(device, `${API_URL}/v/unknown`);
  await viewer.captureScreen('viewer-expired');
  await viewer.page.goto(url);
  await viewer.page.setViewportSize(SMALL_PHONE.viewport);
  await viewer.captureScreen('viewer-small');
  await viewer.page.setViewportSize({ width: 1280, height: 800 });
  await viewer.captureScreen('viewer-desktop');
});
