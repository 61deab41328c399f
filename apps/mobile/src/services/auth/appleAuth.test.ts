import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';

import { createAppleAuth } from './appleAuth';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const CREDENTIAL = {
  user: 'apple-user',
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  fullName: { givenName: 'Maya', familyName: 'Okonkwo' },
} as AppleAuthenticationCredential;

beforeEach(() => {
  jest.mocked(signInAsync).mockResolvedValue(CREDENTIAL);
});

it('requests the name and email with the unhashed nonce', async () => {
  await createAppleAuth().requestAuthorization('nonce');

  expect(signInAsync).toHaveBeenLastCalledWith({
    nonce: 'nonce',
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
});

it('returns the tokens and the given name only', async () => {
  expect(await createAppleAuth().requestAuthorization('nonce')).toEqual({
    status: 'authorized',
    appleUserId: 'apple-user',
    identityToken: 'identity-token',
    authorizationCode: 'authorization-code',
    givenName: 'Maya',
  });
});

it('fails for a credential without an authorization code', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ ...CREDENTIAL, authorizationCode: null });

  expect(await createAppleAuth().requestAuthorization('nonce')).toEqual({ status: 'failed' });
});

it.each([
  ['ERR_REQUEST_CANCELED', 'cancelled'],
  ['ERR_REQUEST_UNKNOWN', 'failed'],
])('maps %s to %s', async (code, status) => {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await createAppleAuth().requestAuthorization('nonce')).toEqual({ status });
});
