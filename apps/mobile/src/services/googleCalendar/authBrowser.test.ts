import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createAuthBrowser } from './authBrowser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const CONSENT_URL = 'https://google.example/consent';
const RETURN_URL = 'tidelle://calendar-callback';

it('resolves to the redirect URL', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation((_url, returnUrl) =>
      Promise.resolve({ type: 'success', url: `${String(returnUrl)}?code=1` }),
    );

  expect(await createAuthBrowser().openAuthSession(CONSENT_URL, RETURN_URL)).toBe(
    `${RETURN_URL}?code=1`,
  );
});

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'resolves to null for the result type %s',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await createAuthBrowser().openAuthSession(CONSENT_URL, RETURN_URL)).toBeNull();
  },
);
