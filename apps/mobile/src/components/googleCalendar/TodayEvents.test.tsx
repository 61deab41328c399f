import { screen } from '@testing-library/react-native';

import {
  buildConnectedOverview,
  DENTIST_EVENT,
  launchWithCalendar,
} from '../../../test/googleCalendar';
import { pressControl } from '../../../test/TestDevice';
import { localValues } from '../../database/schema';

async function launchWithCachedEvents() {
  const device = await launchWithCalendar(buildConnectedOverview());
  await screen.findByText('Dentist');
  return device;
}

it.each([
  ['14:00', '14:45', '14:00 – 14:45'],
  ['14:00', '14:00', '14:00'],
  ['22:00', null, 'From 22:00'],
  [null, '11:00', 'Until 11:00'],
  [null, null, 'All day'],
])('formats start %s and end %s as "%s"', async (startTime, endTime, expectedText) => {
  await launchWithCalendar(buildConnectedOverview([{ title: 'Shift', startTime, endTime }]));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names an untitled event', async () => {
  await launchWithCalendar(buildConnectedOverview([{ ...DENTIST_EVENT, title: '' }]));

  expect(await screen.findByText('Untitled event')).toBeOnTheScreen();
});

it('shows an empty state for a day without events', async () => {
  await launchWithCalendar(buildConnectedOverview([]));

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

it('offers a retry when Google fails and nothing is cached', async () => {
  const { api } = await launchWithCalendar({ status: 'connected', agenda: null });
  await screen.findByText('Your events didn’t load');
  api.setHandler('GET /calendar', () => buildConnectedOverview());

  await pressControl('Try again');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

it('reconnects a disconnected calendar', async () => {
  await launchWithCalendar({ status: 'disconnected', agenda: null });
  await screen.findByText('Disconnected');

  await pressControl('Reconnect');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

it('shows Today and the cached events while the request is pending', async () => {
  const device = await launchWithCachedEvents();
  device.api.setHandler('GET /calendar', () => new Promise(() => undefined));

  await device.restart();

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

describe('offline', () => {
  it('shows the age of cached events', async () => {
    const device = await launchWithCachedEvents();
    await device.setOnline(false);
    await device.setTime('2026-11-10', '15:00');

    await device.restart();

    expect(await screen.findByText('Updated 3 h ago')).toBeOnTheScreen();
  });

  it('shows the next day’s events after midnight', async () => {
    const device = await launchWithCachedEvents();
    await device.setOnline(false);

    await device.setTime('2026-11-11', '00:01');

    expect(await screen.findByText('Book club')).toBeOnTheScreen();
  });

  it('erases the cached events after 24 hours', async () => {
    const device = await launchWithCachedEvents();
    await device.setOnline(false);

    await device.setTime('2026-11-11', '12:00');

    await screen.findByText(/Tidelle can’t connect right now/);
    const rows = await device.runtime.database.read((queries) =>
      queries.select().from(localValues),
    );
    expect(JSON.stringify(rows)).not.toContain('Book club');
  });
});
