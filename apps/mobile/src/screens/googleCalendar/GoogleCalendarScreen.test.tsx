import { screen, waitFor } from '@testing-library/react-native';

import { buildConnectedOverview, launchWithCalendar } from '../../../test/googleCalendar';
import { pressControl } from '../../../test/TestDevice';

async function openWithoutConnection(resultQuery?: string | null) {
  const device = await launchWithCalendar({ status: 'not_connected', agenda: null }, resultQuery);
  await device.openScreen('GoogleCalendar');
  return device;
}

it('connects with the state and code that the browser returns', async () => {
  const { api } = await openWithoutConnection();

  await pressControl('Connect Google Calendar');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(api.listRequests('POST /calendar/connection')[0]?.body).toEqual({
    state: 'abc',
    code: '4/xyz',
  });
});

it('explains denied consent', async () => {
  await openWithoutConnection('state=abc&error=access_denied');

  await pressControl('Connect Google Calendar');

  expect(await screen.findByText(/access wasn’t allowed/)).toBeOnTheScreen();
});

it('explains partial consent', async () => {
  const { api } = await openWithoutConnection();
  api.setFailure('POST /calendar/connection', 403, 'calendar_scope_missing');

  await pressControl('Connect Google Calendar');

  expect(await screen.findByText(/tick the calendar box/)).toBeOnTheScreen();
});

it('shows no error after the browser is dismissed', async () => {
  const { runtime } = await openWithoutConnection(null);

  await pressControl('Connect Google Calendar');

  await waitFor(() => expect(runtime.queryClient.isMutating()).toBe(0));
  expect(screen.queryByRole('alert')).toBeNull();
});

it('removes the events from Today after a disconnect', async () => {
  const device = await launchWithCalendar(buildConnectedOverview());
  await screen.findByText('Dentist');
  await device.openScreen('GoogleCalendar');

  await pressControl('Disconnect calendar');
  await pressControl('Disconnect');

  await screen.findByText('Connect Google Calendar');
  expect(screen.queryByText('Dentist', { includeHiddenElements: true })).toBeNull();
});

it('offers no connection on a server without Google credentials', async () => {
  const device = await launchWithCalendar({ status: 'unavailable', agenda: null });

  await device.openScreen('GoogleCalendar');

  expect(await screen.findByText('Not available right now')).toBeOnTheScreen();
  expect(screen.queryByText('Connect Google Calendar')).toBeNull();
});

it('shows the status in Settings', async () => {
  const device = await launchWithCalendar(buildConnectedOverview());

  await device.openScreen('Settings');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});
