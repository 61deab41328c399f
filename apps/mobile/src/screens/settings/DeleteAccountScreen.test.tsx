import { screen } from '@testing-library/react-native';

import { BASE_PERIODS, launchApp, pressControl } from '../../../test/TestDevice';
import { listCycles } from '../../database/repositories/cycleRepository';

async function openDeletion() {
  const device = await launchApp();
  device.api.setHandler('DELETE /account', () => undefined);
  await device.openScreen('DeleteAccount');
  return device;
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

it('warns that store billing continues', async () => {
  await openDeletion();

  expect(await screen.findByText('This doesn’t cancel a subscription')).toBeOnTheScreen();
});

it('sends no request when the confirmation is declined', async () => {
  const { api } = await openDeletion();

  await pressControl('Delete my account');
  await pressControl('Keep my account');

  expect(api.listRequests('DELETE /account')).toEqual([]);
});

it('erases local records after the server deletes the account', async () => {
  const { runtime } = await openDeletion();

  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  expect(await runtime.database.read(listCycles)).toEqual([]);
});

it('treats an already deleted account as a success', async () => {
  const { api } = await openDeletion();
  api.setFailure('DELETE /account', 401, 'account_deleted');

  await confirmDeletion();

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

it('keeps local records when the server fails', async () => {
  const { api, runtime } = await openDeletion();
  api.setFailure('DELETE /account', 500, 'internal');

  await confirmDeletion();

  await screen.findByText(/nothing was lost/);
  expect(await runtime.database.read(listCycles)).toHaveLength(BASE_PERIODS.length);
});

it('disables deletion while offline', async () => {
  const device = await openDeletion();

  await device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('asks for a sign-in when the session has ended', async () => {
  const { api } = await openDeletion();
  api.setFailure('DELETE /account', 401, 'unauthenticated');

  await confirmDeletion();

  expect(await screen.findByText(/Sign in again first/)).toBeOnTheScreen();
});
