import type { Page } from '@playwright/test';

import { createEmail } from './accounts';
import type { Device } from './Device';

/** Opens the fake Google's consent page for a Google account that no other test uses. */
export async function openConsentPage(device: Device): Promise<Page> {
  const popupPromise = device.page.waitForEvent('popup');
  await device.tapControl('Connect Google Calendar');
  const popup = await popupPromise;
  await popup.getByLabel('Account').fill(createEmail());
  return popup;
}

export async function submitConsent(popup: Page, decision: 'Allow' | 'Deny'): Promise<void> {
  await popup.getByRole('button', { name: decision }).click();
}

export async function connectGoogleCalendar(device: Device): Promise<void> {
  await device.openScreen('GoogleCalendar');
  await submitConsent(await openConsentPage(device), 'Allow');
  await device.expectText('Connected');
}
