import { screen } from '@testing-library/react-native';
import type { Account } from '@tidelle/api-client';

import { FakeApi, TEST_ACCOUNT } from '../../../test/FakeApi';
import { fillField, launchApp, pressControl } from '../../../test/TestDevice';

async function openAccount(account = TEST_ACCOUNT) {
  const api = new FakeApi();
  api.setHandler('GET /account', () => account);
  for (const route of ['PATCH /account', 'PUT /account/email'])
    api.setHandler(route, ({ body }) => ({ ...account, ...(body as Partial<Account>) }));
  const device = await launchApp({ api });
  await device.openScreen('Account');
  return device;
}

describe('display name', () => {
  async function submitName(displayName: string) {
    await pressControl(/Display name/);
    await fillField('Display name', displayName);
    await pressControl('Save name');
  }

  it('displays the saved name', async () => {
    await openAccount();

    await submitName('Zoë');

    expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  });

  it('accepts 30 code points that are longer in UTF-16', async () => {
    const displayName = `M${'🌊'.repeat(29)}`;
    await openAccount();

    await submitName(displayName);

    expect(await screen.findByText(displayName)).toBeOnTheScreen();
  });

  it.each([
    ['blank', '  ', 'Enter a name or a nickname.'],
    ['31-character', 'a'.repeat(31), 'Please shorten this to 30 characters.'],
  ])('rejects a %s name', async (_kind, displayName, expectedMessage) => {
    await openAccount();

    await submitName(displayName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the text when the server rejects it', async () => {
    const { api } = await openAccount();
    api.setFailure('PATCH /account', 400, 'display_name_reserved');

    await submitName('Moderator');

    await screen.findByText(/That name is reserved/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Moderator');
  });
});

describe('adding an email', () => {
  async function submitEmailAndCode() {
    await pressControl(/Add an email/);
    await fillField('Email', 'new@example.com');
    await pressControl('Email me a code');
    await fillField('Code', '12345678');
  }

  async function openAppleAccount() {
    const { api } = await openAccount({ ...TEST_ACCOUNT, email: null });
    api.setHandler('POST /auth/email/code', () => undefined);
    return api;
  }

  it('returns to the account with the verified address', async () => {
    await openAppleAccount();

    await submitEmailAndCode();

    expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
  });

  it('explains that the address belongs to another account', async () => {
    const api = await openAppleAccount();
    api.setFailure('PUT /account/email', 409, 'email_in_use');

    await submitEmailAndCode();

    expect(await screen.findByText(/already has its own Tidelle account/)).toBeOnTheScreen();
  });
});
