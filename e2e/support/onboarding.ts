import type { LocalDate } from '@tidelle/core';

import type { Device } from './Device';

export async function acceptDisclaimer(device: Device): Promise<void> {
  await device.tapControl(/Store my health data/, 'checkbox');
  await device.tapControl('I understand');
}

export async function completeOnboarding(device: Device, lastStartDate: LocalDate): Promise<void> {
  await acceptDisclaimer(device);
  await device.selectDate(lastStartDate);
  await device.tapControl('Continue');
  await device.tapControl('I’m not sure');
}
