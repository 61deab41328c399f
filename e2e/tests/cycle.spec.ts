import { pullRecords } from '@tidelle/api-client';

import { createAccount, createAccountWithPeriods, createEmail, getDate } from '../support/accounts';
import { API_URL } from '../support/addresses';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';

async function logThreePeriods(device: Device, email: string) {
  await device.signInWithEmail(email);
  await completeOnboarding(device, getDate(-5));
  await device.tapControl('Calendar', 'tab');
  await device.tapControl('Cycle history');
  for (const dayOffset of [-35, -65]) {
    await device.tapControl('Add a past period');
    await device.selectDate(getDate(dayOffset));
    await device.tapControl('Save');
  }
  await device.tapControl('Back');
  await device.tapControl('Today', 'tab');
}

test('acceptance 1: a first start 10 days ago gives day 11 and a low-confidence prediction', async ({
  openDevice,
}) => {
  const device = await openDevice();

  await device.signInWithEmail(createEmail());
  await completeOnboarding(device, getDate(-10));

  await device.expectText('Day 11');
  await device.expectText('Period in 18 days');
  await device.expectText(/Low confidence/);
});

test('acceptance 2: starts at 30-day intervals predict 30 days and ovulation on day 16', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await logThreePeriods(device, createEmail());

  await device.tapControl(/High confidence/);

  await expect(device.getControl('Your prediction', 'dialog')).toContainText(
    /Predicted cycle length30 days.*Estimated ovulationDay 16/,
  );
});

test('a second device skips onboarding and displays the learned prediction', async ({
  openDevice,
}) => {
  const email = createEmail();
  const firstDevice = await openDevice();
  await logThreePeriods(firstDevice, email);
  await firstDevice.runSync();

  const secondDevice = await openDevice();
  await secondDevice.signInWithEmail(email);

  await secondDevice.expectText('Period in 25 days');
});

test('Today renders while every request is unanswered', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.page.route(`${API_URL}/**`, () => undefined);

  await device.restart();

  await device.expectText('Period in 19 days');
});

test('an offline entry survives a restart and syncs on reconnect', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await device.setOffline(true);
  await device.tapControl('Log today');
  await device.fillField('Note', 'Written offline');
  await device.tapControl('Save');
  await device.expectText('Log saved');
  await device.restart();
  await device.expectText('Day 11');

  await device.setOffline(false);

  await expect
    .poll(async () => JSON.stringify((await pullRecords({ client: account.client })).data))
    .toContain('Written offline');
});

test('signing out removes the local records', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());

  await device.callService('session', 'eraseLocalData');
  await device.expectText('Email me a code');
  await device.signIn(await createAccountWithPeriods([]));

  await device.expectText('Your cycle starts here');
});

test('a swipe changes the calendar month', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tapControl('Calendar', 'tab');
  await device.expectText('Ovulation');

  await device.page.mouse.move(340, 260);
  await device.page.mouse.down();
  await device.page.mouse.move(40, 260, { steps: 3 });
  await device.page.mouse.up();

  await expect(device.getControl('Back to today')).toBeVisible();
});

for (const [timezoneId, instant] of [
  ['America/Los_Angeles', '2026-11-01T18:30:00-08:00'],
  ['Asia/Tokyo', '2026-11-01T07:00:00+09:00'],
] as const) {
  test(`a start logged in ${timezoneId} keeps its local date after sync`, async ({
    openDevice,
  }) => {
    const account = await createAccountWithPeriods([]);
    const device = await openDevice(account, { timezoneId });
    await device.page.clock.setSystemTime(new Date(instant));
    await device.restart();

    await device.tapControl('Period started');
    await device.tapControl('Started today');
    await device.expectText('Day 1');
    await device.runSync();

    const { data } = await pullRecords({ client: account.client });
    expect(data.records.find(({ entity }) => entity === 'cycle')?.id).toBe('2026-11-01');
  });
}

test('a zone change moves the cycle day and keeps the predicted dates', async ({ openDevice }) => {
  const account = await createAccountWithPeriods([-68, -39, -9]);
  const likelyWindows = new Set<string | null>();

  for (const [timezoneId, expectedDay] of [
    ['Asia/Tokyo', 'Day 10'],
    ['Asia/Shanghai', 'Day 9'],
  ] as const) {
    const device = await openDevice(account, { timezoneId });
    await device.page.clock.setSystemTime(new Date(`${getDate(0)}T00:30:00+09:00`));
    await device.restart();
    await device.expectText(expectedDay);
    likelyWindows.add(await device.getText(/^Likely/).textContent());
  }

  expect(likelyWindows.size).toBe(1);
});
