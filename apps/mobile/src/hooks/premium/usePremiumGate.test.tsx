import { act, screen } from '@testing-library/react-native';

import { createBillingFixture } from '../../../test/billingFixture';
import { createHabit, seedHabits } from '../../../test/habits';
import { ACTIVE_SUBSCRIPTION } from '../../../test/premium';
import { pressControl, type TestDevice } from '../../../test/TestDevice';

const PAYWALL_TITLE = 'Tidelle Premium';

async function requestFourthHabit(device: TestDevice) {
  await device.launch();
  await act(() =>
    device.runtime.records.edit(
      seedHabits(['Walk', 'Read', 'Rest'].map((name) => createHabit(name))),
    ),
  );
  await pressControl('Habits', 'tab');
  await pressControl('New habit');
}

it('continues the gated action after a purchase', async () => {
  const { device } = await createBillingFixture();
  await requestFourthHabit(device);

  await pressControl(/^Subscribe for/);
  await pressControl('Continue');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('discards the gated action when the Paywall is closed', async () => {
  const { device } = await createBillingFixture();
  await requestFourthHabit(device);
  await pressControl('Close');
  await device.openScreen('Paywall');

  await pressControl(/^Subscribe for/);
  await pressControl('Continue');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('waits for a loading subscription instead of opening the Paywall', async () => {
  const { api, device } = await createBillingFixture();
  const response = Promise.withResolvers();
  api.setHandler('GET /subscription', () => response.promise);
  await requestFourthHabit(device);

  await act(async () => response.resolve(ACTIVE_SUBSCRIPTION));

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(screen.queryByText(PAYWALL_TITLE, { includeHiddenElements: true })).toBeNull();
});

it('treats a failed request without a cache as free', async () => {
  const { api, device } = await createBillingFixture();
  api.setFailure('GET /subscription', 500, 'internal');

  await requestFourthHabit(device);

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('opens the Paywall after expiry', async () => {
  const { device } = await createBillingFixture({ ...ACTIVE_SUBSCRIPTION, status: 'expired' });

  await requestFourthHabit(device);

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});
