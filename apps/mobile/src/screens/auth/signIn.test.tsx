import { screen, waitFor } from '@testing-library/react-native';
import { DISCLAIMER_VERSION } from '@tidelle/core';

import { FakeApi, TEST_ACCOUNT } from '../../../test/FakeApi';
import { fillField, launchApp, pressControl } from '../../../test/TestDevice';

function createSignInApi(account = TEST_ACCOUNT) {
  const api = new FakeApi();
  api.setHandler('POST /auth/email/code', () => undefined);
  api.setHandler('POST /auth/email/verify', () => ({ token: 'new-token', account }));
  api.setHandler('GET /account', () => account);
  return api;
}

async function requestCode() {
  await fillField('Email', ' Maya@Example.com ');
  await pressControl('Email me a code');
}

async function signIn() {
  await requestCode();
  await fillField('Code', '1234 5678');
}

it('submits a normalized address and a pasted code', async () => {
  const { api } = await launchApp({ isSignedIn: false, api: createSignInApi() });

  await signIn();

  await waitFor(() =>
    expect(api.listRequests('POST /auth/email/verify')).toMatchObject([
      { body: { email: 'maya@example.com', code: '12345678' } },
    ]),
  );
});

it('disables resending during the countdown', async () => {
  await launchApp({ isSignedIn: false, api: createSignInApi() });

  await requestCode();

  expect(
    await screen.findByRole('button', { name: /Send a new code in \d+ seconds/ }),
  ).toBeDisabled();
});

it.each([
  ['code_incorrect', 400, undefined, /doesn’t match/],
  ['code_expired', 400, undefined, /has expired/],
  ['rate_limited', 429, 600, /try again in 10 minutes/],
])('explains the error %s', async (code, status, retryAfterSeconds, expectedText) => {
  const { api } = await launchApp({ isSignedIn: false, api: createSignInApi() });
  api.setFailure('POST /auth/email/verify', status, code, retryAfterSeconds);

  await signIn();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('disclaimer acceptance', () => {
  async function acceptDisclaimer() {
    await pressControl(/Store my health data/, 'checkbox');
    await pressControl('I understand');
  }

  it('pushes nothing without consent', async () => {
    const device = await launchApp({ isSignedIn: false, api: createSignInApi() });
    await signIn();

    await pressControl('I understand');
    await screen.findByText('Please tick the box to continue.');
    await device.runSync();

    expect(device.api.recordLog).toEqual([]);
  });

  it('syncs the accepted version and time', async () => {
    const device = await launchApp({ isSignedIn: false, api: createSignInApi() });
    await signIn();

    await acceptDisclaimer();

    await waitFor(() =>
      expect(device.api.recordLog).toMatchObject([
        {
          payload: {
            disclaimerVersion: DISCLAIMER_VERSION,
            disclaimerAcceptedAt: device.now.toISOString(),
          },
        },
      ]),
    );
  });

  it('asks once when Back is pressed twice during a slow sync', async () => {
    const device = await launchApp({ isSignedIn: false, api: createSignInApi() });
    await signIn();
    await screen.findByText('I understand');
    const pullResponse = Promise.withResolvers();
    device.api.setHandler('GET /sync/pull', () => pullResponse.promise);

    await pressControl('Back');
    await pressControl('Back');
    pullResponse.resolve({ records: [], cursor: '0', hasMore: false });
    await pressControl('Cancel');

    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  it('resumes onboarding after a restart', async () => {
    const device = await launchApp({ isSignedIn: false, api: createSignInApi() });
    await signIn();
    await acceptDisclaimer();
    await screen.findByText('2 of 3');

    await device.restart();

    expect(await screen.findByText('When did your last period start?')).toBeOnTheScreen();
  });

  it('requires a newer version without repeating onboarding', async () => {
    await launchApp({ profile: { disclaimerVersion: DISCLAIMER_VERSION - 1 } });

    await acceptDisclaimer();

    expect(await screen.findByText('Day 10')).toBeOnTheScreen();
  });
});

describe('rejected token', () => {
  async function launchWithRejectedToken(account = TEST_ACCOUNT) {
    const api = createSignInApi(account);
    api.setFailure('GET /account', 401, 'unauthenticated');
    const device = await launchApp({ api });
    await screen.findByText('Sign in to keep syncing');
    api.setHandler('GET /account', () => account);
    return device;
  }

  it('keeps local data visible', async () => {
    await launchWithRejectedToken();

    expect(screen.getByText('Day 10')).toBeOnTheScreen();
  });

  it('erases local data when the account is deleted later', async () => {
    const device = await launchWithRejectedToken();
    device.api.setFailure('GET /account', 401, 'account_deleted');

    await device.restart();

    await waitFor(() => expect(device.runtime.session.store.getState().account).toBeNull());
  });

  it('returns to Today after the owner signs in again', async () => {
    await launchWithRejectedToken();

    await pressControl('Sign in again');
    await signIn();
    await screen.findByText('Day 10');

    expect(screen.queryByText('Sign in to keep syncing')).toBeNull();
  });

  it('pushes no record of the previous owner to another account', async () => {
    const { api } = await launchWithRejectedToken({ ...TEST_ACCOUNT, id: 'account-2' });
    await pressControl('Period started');
    await pressControl('Started today');
    api.recordLog.length = 0;

    await pressControl('Sign in again');
    await signIn();
    await pressControl('Erase and switch');
    await screen.findByText('Here to help you know yourself');

    expect(api.recordLog).toEqual([]);
  });
});
