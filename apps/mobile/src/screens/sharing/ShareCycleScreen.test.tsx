import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../test/FakeApi';
import { createPremiumApi } from '../../../test/premium';
import { addShareHandlers, SHARE_URL } from '../../../test/sharing';
import { fillField, launchApp, pressControl, type DeviceOptions } from '../../../test/TestDevice';

async function openShareCycle(labels: string[] = [], options: DeviceOptions = {}) {
  const linkSharer = { copyLink: jest.fn(), shareLink: jest.fn() };
  const api = addShareHandlers(createPremiumApi(), labels);
  const device = await launchApp({ api, services: { linkSharer }, ...options });
  await device.openScreen('ShareCycle');
  return { device, linkSharer };
}

async function submitLabel(label: string) {
  await pressControl('Create a link');
  await fillField('Who is it for?', label);
  await pressControl('Create link');
}

describe('creation', () => {
  it('sends the trimmed label with the current snapshot', async () => {
    const { device } = await openShareCycle();

    await submitLabel(' Alex ');

    expect(await screen.findByText(SHARE_URL)).toBeOnTheScreen();
    expect(device.api.listRequests('POST /shares')[0]?.body).toMatchObject({
      label: 'Alex',
      snapshot: { timeZone: 'Europe/Berlin', prediction: { nextPeriodStart: '2026-12-01' } },
    });
  });

  it('copies the link', async () => {
    const { linkSharer } = await openShareCycle();
    await submitLabel('Alex');

    await pressControl('Copy link');

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(linkSharer.copyLink).toHaveBeenCalledWith(SHARE_URL);
  });

  it('passes the link to the share sheet', async () => {
    const { linkSharer } = await openShareCycle();
    await submitLabel('Alex');

    await pressControl('Send link');

    await waitFor(() => expect(linkSharer.shareLink).toHaveBeenCalledWith(SHARE_URL));
  });

  it.each([
    ['blank', '  ', 'Add a name, so you know whose link this is.'],
    ['41-character', 'a'.repeat(41), 'Please shorten this to 40 characters.'],
  ])('rejects a %s label', async (_description, label, expectedMessage) => {
    await openShareCycle();

    await submitLabel(label);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the label when the server rejects the link', async () => {
    const { device } = await openShareCycle();
    device.api.setFailure('POST /shares', 409, 'share_limit_reached');

    await submitLabel('Alex');

    expect(await screen.findByText(/You already have 5 links/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Who is it for?')).toHaveDisplayValue('Alex');
  });

  it('is disabled at five links', async () => {
    await openShareCycle(['Alex', 'Mum', 'Noor', 'Priya', 'Sam']);

    expect(await screen.findByRole('button', { name: 'Create a link' })).toBeDisabled();
  });

  it('opens the Paywall for a free user', async () => {
    await openShareCycle([], { api: addShareHandlers(new FakeApi(), []) });

    await pressControl('Create a link');

    expect(await screen.findByText('Tidelle Premium')).toBeOnTheScreen();
  });
});

describe('revocation', () => {
  it('removes the link from the list', async () => {
    await openShareCycle(['Alex', 'Mum']);

    await pressControl('Revoke link for Alex');
    await pressControl('Revoke link');

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
    expect(screen.queryByText('Alex')).toBeNull();
  });

  it('keeps the link listed when the request fails', async () => {
    const { device } = await openShareCycle(['Alex']);
    await pressControl('Revoke link for Alex');

    await device.setOnline(false);
    await pressControl('Revoke link');

    expect(await screen.findByText(/Tidelle can’t connect right now/)).toBeOnTheScreen();
    expect(screen.getByText('Alex')).toBeOnTheScreen();
  });
});

describe('after premium ends', () => {
  const createPausedApi = () => addShareHandlers(new FakeApi(), ['Alex'], '2026-12-05T12:00:00Z');

  it('shows the date on which paused links are revoked', async () => {
    await openShareCycle([], { api: createPausedApi() });

    expect(await screen.findByText(/Renew before 5 December/)).toBeOnTheScreen();
  });

  it('still revokes a link', async () => {
    await openShareCycle([], { api: createPausedApi() });

    await pressControl('Revoke link for Alex');
    await pressControl('Revoke link');

    expect(await screen.findByText('Link revoked')).toBeOnTheScreen();
  });
});

it('lists hidden fertile days under what a viewer does not see', async () => {
  await openShareCycle([], { profile: { hideFertileDays: true } });

  const [firstText] = await screen.findAllByText(/They don’t see|Your estimated fertile window/);

  expect(firstText).toHaveTextContent('They don’t see');
});

it('shows an error instead of an empty list when the request fails', async () => {
  await openShareCycle([], { api: new FakeApi() });

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

it('shows the link count in Settings', async () => {
  const device = await launchApp({ api: addShareHandlers(new FakeApi(), ['Alex', 'Mum']) });

  await device.openScreen('Settings');

  expect(await screen.findByText('2 links')).toBeOnTheScreen();
});
