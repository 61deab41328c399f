import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import {
  BASE_PERIODS,
  launchApp,
  pressControl,
  type DeviceOptions,
} from '../../../test/TestDevice';

it('renders the prediction after an offline cold start', async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await launchApp({ api });

  expect(await screen.findByText('Period in 21 days')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('advances the cycle day at midnight', async () => {
  const device = await launchApp();

  await device.setTime('2026-11-11', '00:10');

  expect(await screen.findByText('Day 11')).toBeOnTheScreen();
});

it('explains the prediction with the logged lengths', async () => {
  await launchApp();

  await pressControl(/High confidence/);

  expect(await screen.findByText(/Learned from your last 2 cycles/)).toBeOnTheScreen();
});

it('starts a period with two presses', async () => {
  await launchApp({ today: '2026-11-30' });

  await pressControl('Period started');
  await pressControl('Started today');

  expect(await screen.findByText('Day 1')).toBeOnTheScreen();
});

it('names the conflicting period when a start overlaps it', async () => {
  await launchApp();

  await pressControl('Period started');
  await pressControl(/Tuesday,? 3 November/);
  await pressControl('Started on 3 November');

  expect(await screen.findByText(/period that started on 1 November/)).toBeOnTheScreen();
});

it('displays fertile days as follicular when they are hidden', async () => {
  await launchApp({ today: '2026-11-13', profile: { hideFertileDays: true } });

  expect(await screen.findByText('Follicular phase')).toBeOnTheScreen();
});

it.each<[string, DeviceOptions]>([
  ['empty', { periods: [] }],
  ['predicted', {}],
  ['late', { today: '2026-12-04' }],
  ['paused', { profile: { pausedSince: '2026-11-08' } }],
])('displays the disclaimer in the %s state', async (_state, options) => {
  await launchApp(options);

  expect(
    await screen.findByRole('link', { name: /Not a diagnosis, medical care or contraception/ }),
  ).toBeOnTheScreen();
});

describe('period without an end', () => {
  const options: DeviceOptions = {
    today: '2026-11-20',
    periods: [...BASE_PERIODS.slice(0, 2), ['2026-11-01']],
  };

  it('proposes the mean period length as the end', async () => {
    await launchApp(options);

    await pressControl('Choose the day');
    await pressControl('Ended on 5 November');

    await waitFor(() => expect(screen.queryByText('When did your period end?')).toBeNull());
  });

  it('removes the question after a dismissal', async () => {
    await launchApp(options);

    await pressControl('I don’t remember');

    await waitFor(() => expect(screen.queryByText('When did your period end?')).toBeNull());
  });
});

describe('probably unlogged period', () => {
  const options: DeviceOptions = {
    today: '2026-08-28',
    periods: [['2026-05-01'], ['2026-05-29'], ['2026-06-26'], ['2026-08-21']],
  };

  it('corrects the prediction when the period is added', async () => {
    await launchApp(options);

    await pressControl('Add the period');
    await pressControl('Save');

    expect(await screen.findByText('Period in 21 days')).toBeOnTheScreen();
  });

  it('corrects the prediction when the cycle is excluded', async () => {
    await launchApp(options);

    await pressControl('Leave cycle out');

    expect(await screen.findByText('Period in 21 days')).toBeOnTheScreen();
  });

  it('keeps the prediction when the length is confirmed', async () => {
    await launchApp(options);

    await pressControl('Keep as it is');

    await waitFor(() => expect(screen.queryByText('Is a period missing?')).toBeNull());
    expect(screen.getByText('Period in 32 days')).toBeOnTheScreen();
  });
});
