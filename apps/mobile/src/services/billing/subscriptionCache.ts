import { queryOptions } from '@tanstack/react-query';
import { getSubscription, submitReceipt } from '@tidelle/api-client';
import type { Subscription } from '@tidelle/core';

import { readLocalValue, type LocalValue } from '../../database/localValues';
import { saveLocalValue } from '../../runtime/localQuery';
import type { Runtime } from '../../runtime/runtime';
import { getApiError } from '../api/apiError';
import { EMPTY_BILLING_STATUS } from './billing';

export const FREE_SUBSCRIPTION: Subscription = { status: 'free' };

/** The server's last response, or `null` before the first one. */
export const CACHED_SUBSCRIPTION: LocalValue<Subscription | null> = {
  key: 'subscription',
  defaultValue: null,
};

/** A paid receipt that the server has neither accepted nor rejected. */
export const UNCONFIRMED_RECEIPT: LocalValue<string | null> = {
  key: 'unconfirmedReceipt',
  defaultValue: null,
};

type ReceiptResult =
  | { kind: 'accepted'; subscription: Subscription; receiptGrantsAccess: boolean }
  | { kind: 'receipt_invalid' | 'receipt_already_claimed' | 'unconfirmed' };

export async function sendReceipt({ api }: Runtime, receipt: string): Promise<ReceiptResult> {
  try {
    const { data } = await submitReceipt({ client: api, body: { receipt } });
    const { receiptGrantsAccess, ...subscription } = data;
    return { kind: 'accepted', subscription, receiptGrantsAccess };
  } catch (error) {
    const { code } = getApiError(error);
    const isRejected = code === 'receipt_invalid' || code === 'receipt_already_claimed';
    return { kind: isRejected ? code : 'unconfirmed' };
  }
}

function readUnconfirmedReceipt({ database }: Runtime): Promise<string | null> {
  return database.read((queries) => readLocalValue(queries, UNCONFIRMED_RECEIPT));
}

export async function saveReceiptResult(
  runtime: Runtime,
  receipt: string,
  result: ReceiptResult,
): Promise<void> {
  if (result.kind === 'unconfirmed') return;
  if (result.kind === 'accepted')
    await saveLocalValue(runtime, CACHED_SUBSCRIPTION, result.subscription);
  // A restored receipt can belong to a different purchase than the stored one.
  if (receipt === (await readUnconfirmedReceipt(runtime)))
    await saveLocalValue(runtime, UNCONFIRMED_RECEIPT, null);
}

/** Resolves to false when a paid receipt still has not reached the server. */
export async function confirmStoredReceipt(runtime: Runtime): Promise<boolean> {
  const receipt = await readUnconfirmedReceipt(runtime);
  if (receipt === null) return true;
  const result = await sendReceipt(runtime, receipt);
  await saveReceiptResult(runtime, receipt, result);
  return result.kind !== 'unconfirmed';
}

async function cacheServerSubscription(runtime: Runtime, signal: AbortSignal): Promise<void> {
  const { data } = await getSubscription({ client: runtime.api, signal });
  await saveLocalValue(runtime, CACHED_SUBSCRIPTION, data);
}

/** Submitting the device's receipt also makes the server read the store's current state. */
async function refreshSubscription(
  runtime: Runtime,
  storeReceipt: string | null,
  signal: AbortSignal,
) {
  const receipt = (await readUnconfirmedReceipt(runtime)) ?? storeReceipt;
  if (receipt === null) return cacheServerSubscription(runtime, signal);
  const result = await sendReceipt(runtime, receipt);
  if (signal.aborted) return;
  await saveReceiptResult(runtime, receipt, result);
  if (result.kind === 'accepted') return;
  await cacheServerSubscription(runtime, signal);
  // The receipt can be a payment that the server lacks, and only a failed refresh is retried.
  if (result.kind === 'unconfirmed') throw new Error('receipt was neither accepted nor rejected');
}

/** The query that updates `CACHED_SUBSCRIPTION`. */
export function createRefreshQuery(runtime: Runtime) {
  return queryOptions({
    queryKey: ['subscriptionRefresh'],
    async queryFn({ signal }) {
      // A store failure must not hide a subscription that the server has.
      const { receipt, hasPendingPurchase } = await runtime.billing
        .status()
        .catch(() => EMPTY_BILLING_STATUS);
      await refreshSubscription(runtime, receipt, signal);
      return { hasPendingPurchase };
    },
  });
}

/** Requests the subscription only when none is cached. A failed request counts as free. */
export async function loadSubscription(runtime: Runtime): Promise<Subscription> {
  const readCache = () =>
    runtime.database.read((queries) => readLocalValue(queries, CACHED_SUBSCRIPTION));
  const cachedSubscription = await readCache();
  if (cachedSubscription) return cachedSubscription;
  await runtime.queryClient.query(createRefreshQuery(runtime)).catch(() => undefined);
  return (await readCache()) ?? FREE_SUBSCRIPTION;
}
