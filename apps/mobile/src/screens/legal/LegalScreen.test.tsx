import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { launchApp, pressControl } from '../../../test/TestDevice';

it('states before sign-in that the operator can read synced data', async () => {
  await launchApp({ isSignedIn: false });

  await pressControl('Privacy');

  expect(await screen.findByText(/can read synced data in its database/)).toBeOnTheScreen();
});

it('renders the terms with the disclaimer while offline', async () => {
  const device = await launchApp({ isSignedIn: false });
  await device.setOnline(false);

  await pressControl('Terms');

  expect(await screen.findByText('It must not be used as contraception')).toBeOnTheScreen();
});

it('shows the contact address of the operator', async () => {
  const api = new FakeApi();
  api.setHandler('GET /support', () => ({ email: 'support@tidelle.example' }));
  await launchApp({ api, isSignedIn: false });

  await pressControl('Privacy');

  expect(await screen.findByText('support@tidelle.example')).toBeOnTheScreen();
});
