import type { Device } from './Device';

/** Buys a plan on the open Paywall and continues to the action that opened it. */
export async function purchasePremium(
  device: Device,
  planName: 'Yearly' | 'Monthly' = 'Yearly',
): Promise<void> {
  await device.tapControl(new RegExp(`^${planName}`), 'radio');
  await device.tapControl(/^Subscribe for/);
  await device.expectText('Welcome to Premium');
  await device.tapControl('Continue');
}
