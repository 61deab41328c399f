import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { connectGoogleCalendar } from '../support/googleCalendar';

test('acceptance 11: Today lists the events with no editing control', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());

  await connectGoogleCalendar(device);
  await device.tapControl('Back');

  const section = device.page.getByTestId('today-events');
  await expect(section).toContainText(/Priya’s birthday.*Team stand-up.*Yoga with Noor/);
  await expect(section.locator('a, button, input, textarea, [tabindex]')).toHaveCount(0);
});

test('cached events are listed after an offline restart', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await connectGoogleCalendar(device);
  await device.tapControl('Back');
  await device.expectText('Team stand-up');

  await device.setOffline(true);
  await device.restart();

  await device.expectText('Team stand-up');
});
