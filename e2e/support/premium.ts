import { expect } from '@playwright/test';

import type { Device } from './Device';

export const RECEIPTS_URL_PATTERN = '**/subscription/receipts';

/** A tap on a modal that is still below the viewport scrolls the whole page. */
async function waitForPaywall(device: Device): Promise<void> {
  await expect(device.getControl(/^Yearly/, 'radio')).toBeInViewport();
}

/** Buys a plan on the open Paywall and continues to the action that opened it. */
export async function purchasePremium(
  device: Device,
  planName: 'Yearly' | 'Monthly' = 'Yearly',
): Promise<void> {
  await waitForPaywall(device);
  await device.tapControl(new RegExp(`^${planName}`), 'radio');
  await device.tapControl(/^Subscribe for/);
  await device.expectText('Welcome to Premium');
  await device.tapControl('Continue');
}

/** Opens the Paywall above the Subscription screen. */
export async function openPaywall(device: Device): Promise<void> {
  await device.openScreen('Subscription');
  await device.tapControl('See Premium plans');
}

/** Taps Subscribe with the fake store set to produce `result`. */
export async function attemptPurchase(
  device: Device,
  result: 'purchased' | 'canceled' | 'failed' | 'pending',
): Promise<void> {
  await waitForPaywall(device);
  await device.callService('billing', 'setMode', result);
  await device.tapControl(/^Subscribe for/);
}

/** Changes the subscription in the fake store, then refreshes it as a return to the app does. */
export async function sendStoreEvent(
  device: Device,
  event: 'cancel' | 'fail_payment' | 'expire' | 'refund',
): Promise<void> {
  await device.callService('billing', 'sendStoreEvent', event);
  await device.callService('queryClient', 'refetchQueries', { queryKey: ['subscriptionRefresh'] });
}
