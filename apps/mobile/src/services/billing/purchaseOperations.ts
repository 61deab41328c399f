import { hasPremiumAccess, type PlanId } from '@tidelle/core';

import { saveLocalValue } from '../../runtime/localQuery';
import type { Runtime } from '../../runtime/runtime';
import type { PurchaseResult } from './billing';
import {
  createRefreshQuery,
  saveReceiptResult,
  sendReceipt,
  UNCONFIRMED_RECEIPT,
} from './subscriptionCache';

export type PurchaseOutcome =
  | PurchaseResult['kind']
  | 'unconfirmed'
  | 'restored'
  | 'nothing_to_restore'
  | 'restore_failed'
  | 'other_store_account'
  | 'receipt_invalid'
  | 'receipt_already_claimed';

async function confirmReceipt(runtime: Runtime, receipt: string) {
  const getAccountId = () => runtime.session.store.getState().account?.id;
  const accountId = getAccountId();
  const result = await sendReceipt(runtime, receipt);
  if (getAccountId() === accountId) {
    // A refresh that started before the purchase would overwrite its result.
    await runtime.queryClient.cancelQueries(createRefreshQuery(runtime));
    await saveReceiptResult(runtime, receipt, result);
  }
  return result;
}

export async function purchasePlan(runtime: Runtime, planId: PlanId): Promise<PurchaseOutcome> {
  const { billing, queryClient } = runtime;
  const purchase = await billing.purchase(planId).catch((): PurchaseResult => ({ kind: 'failed' }));
  const { queryKey } = createRefreshQuery(runtime);
  if (purchase.kind === 'pending') {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { hasPendingPurchase: true });
  }
  if (purchase.kind !== 'purchased') return purchase.kind;

  await queryClient.cancelQueries({ queryKey });
  await saveLocalValue(runtime, UNCONFIRMED_RECEIPT, purchase.receipt);
  const { kind } = await confirmReceipt(runtime, purchase.receipt);
  return kind === 'accepted' ? 'purchased' : kind;
}

export async function restorePurchase(runtime: Runtime): Promise<PurchaseOutcome> {
  let receipt: string | null;
  try {
    receipt = await runtime.billing.restore();
  } catch {
    return 'restore_failed';
  }
  if (receipt === null) return 'nothing_to_restore';
  const result = await confirmReceipt(runtime, receipt);
  if (result.kind === 'accepted')
    return hasPremiumAccess(result.subscription.status) ? 'restored' : 'nothing_to_restore';
  return result.kind === 'unconfirmed' ? 'restore_failed' : result.kind;
}

/** A store account without the current subscription would be billed for a second one. */
export async function switchPlan(runtime: Runtime, planId: PlanId): Promise<PurchaseOutcome> {
  const { receipt } = await runtime.billing.status();
  if (receipt === null) return 'other_store_account';
  const result = await sendReceipt(runtime, receipt);
  if (result.kind === 'accepted' && result.receiptGrantsAccess)
    return purchasePlan(runtime, planId);
  return result.kind === 'unconfirmed' ? 'failed' : 'other_store_account';
}
