import type { AgendaEvent, CalendarOverview } from '@tidelle/api-client';

import { createAccount, getDate } from '../support/accounts';
import type { Device } from '../support/Device';
import { SMALL_PHONE, test } from '../support/fixtures';
import { connectGoogleCalendar, openConsentPage, submitConsent } from '../support/googleCalendar';

async function captureTodayEvents(device: Device, state: string): Promise<void> {
  await device.page
    .getByTestId('today-events')
    .evaluate((section) => section.scrollIntoView({ block: 'end' }));
  await device.captureScreen(`today-events-${state}`);
}

async function restartWithOverview(device: Device, overview: CalendarOverview): Promise<void> {
  await device.page.route(/\/calendar\?/, (route) => route.fulfill({ json: overview }));
  await device.restart();
}

function buildOverview(events: AgendaEvent[]): CalendarOverview {
  const days = [{ date: getDate(0), events }];
  return {
    status: 'connected',
    agenda: { fetchedAt: new Date().toISOString(), timeZone: 'UTC', days },
  };
}

test('Google Calendar connection', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ habitCount: 1 }));
  await device.openScreen('GoogleCalendar');
  await device.captureScreen('google-calendar-off');
  await submitConsent(await openConsentPage(device), 'Deny');
  await device.expectText(/Nothing was connected/);
  await device.captureScreen('google-calendar-denied');
  await connectGoogleCalendar(device);
  await device.captureScreen('google-calendar-connected');
  await device.tapControl('Disconnect calendar');
  await device.captureScreen('google-calendar-disconnect');
  await device.tapControl('Cancel');
  await device.tapControl('Back');
  await captureTodayEvents(device, 'default');
  await device.setOffline(true);
  await device.restart();
  await captureTodayEvents(device, 'offline');
});

test('Google Calendar without events', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ habitCount: 1 }));
  await restartWithOverview(device, buildOverview([]));
  await captureTodayEvents(device, 'empty');
  await restartWithOverview(device, { status: 'connected', agenda: null });
  await device.expectText('Your events didn’t load');
  await captureTodayEvents(device, 'error');
  await restartWithOverview(device, { status: 'disconnected', agenda: null });
  await device.expectText('Disconnected');
  await captureTodayEvents(device, 'disconnected');
  await device.openScreen('GoogleCalendar');
  await device.captureScreen('google-calendar-disconnected');
  await restartWithOverview(device, { status: 'unavailable', agenda: null });
  await device.openScreen('GoogleCalendar');
  await device.captureScreen('google-calendar-unavailable');
});

test('Google Calendar on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(), SMALL_PHONE);
  const title = 'Quarterly planning with the design, research and customer support teams';
  await restartWithOverview(
    device,
    buildOverview([
      { title: 'Night shift', startTime: null, endTime: '06:00' },
      { title, startTime: '10:00', endTime: '12:30' },
      { title: 'Flight to Lisbon', startTime: '22:40', endTime: null },
    ]),
  );
  await captureTodayEvents(device, 'small');
  await device.openScreen('GoogleCalendar');
  await device.captureScreen('google-calendar-small');
});
