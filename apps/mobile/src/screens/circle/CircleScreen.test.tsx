import { screen } from '@testing-library/react-native';

import { CircleFixture } from '../../../test/circle';
import type { FakeApi } from '../../../test/FakeApi';
import { launchApp, pressControl } from '../../../test/TestDevice';

async function openCircle(api: FakeApi) {
  const device = await launchApp({ api });
  await device.openScreen('Tabs', { screen: 'Circle' });
  return device;
}

async function openCircleAsNewMember() {
  const { api } = new CircleFixture();
  api.setHandler('POST /circle/membership', () => null);
  api.setHandler('GET /circle/membership', () => ({
    rulesAccepted: api.listRequests('POST /circle/membership').length > 0,
    suspendedUntil: null,
  }));
  await openCircle(api);
  await screen.findByText('Welcome to the Circle');
}

it('hides the groups until the rules are accepted', async () => {
  await openCircleAsNewMember();

  expect(screen.queryByText('PMS SOS')).toBeNull();
});

it('shows the groups after the rules are accepted', async () => {
  await openCircleAsNewMember();

  await pressControl('I agree to the rules');

  expect(await screen.findByText('PMS SOS')).toBeOnTheScreen();
});

it('replaces the groups with the offline state when the connection drops', async () => {
  const device = await openCircle(new CircleFixture().api);
  await screen.findByText('PMS SOS');

  await device.setOnline(false);

  expect(await screen.findByText('The Circle needs a connection')).toBeOnTheScreen();
});

it('loads the groups on retry', async () => {
  const { api } = new CircleFixture();
  api.isReachable = false;
  await openCircle(api);
  await screen.findByText('The Circle needs a connection');
  api.isReachable = true;

  await pressControl('Try again');

  expect(await screen.findByText('PMS SOS')).toBeOnTheScreen();
});

it('states when a suspension ends', async () => {
  const { api } = new CircleFixture();
  api.setHandler('GET /circle/membership', () => ({
    rulesAccepted: true,
    suspendedUntil: '2026-12-10T12:00:00Z',
  }));

  await openCircle(api);

  expect(await screen.findByText(/post again on 10 December/)).toBeOnTheScreen();
});

it('has no moderation link for an ordinary member', async () => {
  await openCircle(new CircleFixture().api);
  await screen.findByText('PMS SOS');

  expect(screen.queryByText('Moderation')).toBeNull();
});
