import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi, TEST_ACCOUNT } from '../../../test/FakeApi';
import { launchApp, pressControl } from '../../../test/TestDevice';
import type { AppleAuthResult, AppleButtonProps } from '../../services/auth/appleAuth';
import { Button } from '../common';

const BUTTON_LABEL = 'Continue with Apple';
const AUTHORIZED_RESULT = {
  status: 'authorized',
  appleUserId: 'apple-user',
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  givenName: 'Maya',
} as const;

async function openWelcome(result: AppleAuthResult = AUTHORIZED_RESULT, isAvailable = true) {
  const api = new FakeApi();
  api.setHandler('POST /auth/apple/nonce', () => ({ nonce: 'server-nonce' }));
  api.setHandler('POST /auth/apple', () => ({ token: 'token', account: TEST_ACCOUNT }));
  const requestAuthorization = jest.fn(async () => result);
  const appleAuth = {
    Button: ({ onPress }: AppleButtonProps) => <Button label={BUTTON_LABEL} onPress={onPress} />,
    isAvailable: async () => isAvailable,
    requestAuthorization,
  };
  const device = await launchApp({ isSignedIn: false, api, services: { appleAuth } });
  return { api, device, requestAuthorization };
}

it('continues to onboarding after a first sign-in', async () => {
  await openWelcome();

  await pressControl(BUTTON_LABEL);

  expect(await screen.findByText('I understand')).toBeOnTheScreen();
});

it('passes the server’s nonce to Apple', async () => {
  const { requestAuthorization } = await openWelcome({ status: 'cancelled' });

  await pressControl(BUTTON_LABEL);

  await waitFor(() => expect(requestAuthorization).toHaveBeenCalledWith('server-nonce'));
});

it('omits the button where Apple sign-in is unavailable', async () => {
  const { device } = await openWelcome(AUTHORIZED_RESULT, false);

  await waitFor(() => expect(device.runtime.queryClient.isFetching()).toBe(0));

  expect(screen.queryByText(BUTTON_LABEL)).toBeNull();
});

it('displays no error after a cancellation', async () => {
  const { device } = await openWelcome({ status: 'cancelled' });

  await pressControl(BUTTON_LABEL);

  await waitFor(() => expect(device.runtime.queryClient.isMutating()).toBe(0));
  expect(screen.queryByRole('alert')).toBeNull();
});

it('suggests email when Apple fails', async () => {
  await openWelcome({ status: 'failed' });

  await pressControl(BUTTON_LABEL);

  expect(await screen.findByText(/Try again, or use your email/)).toBeOnTheScreen();
});

it('sends the first authorization’s name after a failed request and a restart', async () => {
  const { api, device, requestAuthorization } = await openWelcome();
  api.setFailure('POST /auth/apple', 503, 'apple_unavailable');
  await pressControl(BUTTON_LABEL);
  await screen.findByRole('alert');
  await device.restart();
  requestAuthorization.mockResolvedValue({ ...AUTHORIZED_RESULT, givenName: null });

  await pressControl(BUTTON_LABEL);

  await screen.findByRole('alert');
  expect(api.listRequests('POST /auth/apple')[1]?.body).toMatchObject({ givenName: 'Maya' });
});
