import { pullRecords } from '@tidelle/api-client';

import { createAccount, createAccountWithPeriods } from '../support/accounts';
import { expect, test } from '../support/fixtures';

// 844 points less the status bar and home indicator, which a browser does not reserve.
const SAFE_AREA_VIEWPORT = { width: 390, height: 763 };

test('acceptance 3: three days late shows the banner, fires one notification and creates no cycle', async ({
  openDevice,
}) => {
  const account = await createAccountWithPeriods([-31]);
  const device = await openDevice(account);
  const listDelivered = () => device.callService<unknown[]>('notifier', 'listDelivered');

  await device.tapControl('Allow notifications');
  await expect.poll(listDelivered).toHaveLength(1);
  await device.callService('reconciler', 'reconcileNotifications');
  await device.restart();
  await device.callService('reconciler', 'reconcileNotifications');
  await device.runSync();

  await device.expectText('Late by 3 days');
  expect(await listDelivered()).toHaveLength(1);
  const { data } = await pullRecords({ client: account.client });
  expect(data.records.filter(({ entity }) => entity === 'cycle')).toHaveLength(1);
});

test('a tap on the late notice returns to Today', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ cycleDay: 33 }));
  await device.tapControl('Calendar', 'tab');
  await device.tapControl('Cycle history');

  await device.callService('notifier', 'simulateTap');

  await device.expectText('My period started');
});

for (const [state, startOffsets] of Object.entries({
  empty: [],
  predicted: [-10],
  late: [-31],
  'longest late': [-170, -105, -35],
})) {
  test(`the disclaimer needs no scrolling in the ${state} state`, async ({ openDevice }) => {
    const device = await openDevice(await createAccountWithPeriods(startOffsets), {
      viewport: SAFE_AREA_VIEWPORT,
    });

    await expect(device.getText(/For wellbeing only/)).toBeInViewport({ ratio: 1 });
  });
}
