import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Plan, PlanId } from '@tidelle/core';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import { getHttpStatus } from '../src/services/api/apiError';
import type { Billing, BillingStatus, PurchaseResult } from '../src/services/billing/billing';

const STORAGE_KEY = 'fakeBilling';

export const FAKE_PLANS: Plan[] = [
  { id: 'yearly', priceMicros: 29_990_000, currencyCode: 'EUR' },
  { id: 'monthly', priceMicros: 4_990_000, currencyCode: 'EUR' },
];

export const BILLING_MODES = ['purchased', 'canceled', 'failed', 'pending', 'unavailable'] as const;
export const STORE_EVENTS = ['cancel', 'fail_payment', 'expire', 'refund'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

interface DeviceState {
  storeAccountId: string;
  receipt?: string;
  pendingPlanId?: PlanId;
}

/** A client of the development server's fake store. Each device starts with its own store account. */
export class FakeBilling implements Billing {
  private mode: BillingMode = 'purchased';

  constructor(private readonly apiUrl: string) {}

  getPlans(): Promise<Plan[]> {
    return Promise.resolve(this.mode === 'unavailable' ? [] : FAKE_PLANS);
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    const { mode } = this;
    if (mode === 'purchased') return { kind: mode, receipt: await this.completePayment(planId) };
    if (mode === 'pending') await saveState({ ...(await loadState()), pendingPlanId: planId });
    return { kind: mode === 'unavailable' ? 'failed' : mode };
  }

  async restore(): Promise<string | null> {
    try {
      return await this.requestReceipt('GET', 'receipt');
    } catch (error) {
      if (getHttpStatus(error) === 404) return null;
      throw error;
    }
  }

  async status(): Promise<BillingStatus> {
    const { receipt = null, pendingPlanId } = await loadState();
    return { receipt, hasPendingPurchase: pendingPlanId !== undefined };
  }

  getMode(): BillingMode {
    return this.mode;
  }

  /** Sets the result of the following purchases until the app restarts. */
  setMode(mode: BillingMode): void {
    this.mode = mode;
  }

  setStoreAccount(storeAccountId: string): Promise<void> {
    return saveState({ storeAccountId });
  }

  async approvePendingPurchase(): Promise<void> {
    const { pendingPlanId } = await loadState();
    if (pendingPlanId) await this.completePayment(pendingPlanId);
    await this.clearPendingPurchase();
  }

  async clearPendingPurchase(): Promise<void> {
    await saveState({ ...(await loadState()), pendingPlanId: undefined });
  }

  async sendStoreEvent(event: (typeof STORE_EVENTS)[number]): Promise<void> {
    await axios.post(this.buildUrl(await loadState(), `events/${event}`));
  }

  private completePayment(planId: PlanId): Promise<string> {
    return this.requestReceipt('POST', `plans/${planId}`);
  }

  private async requestReceipt(method: 'GET' | 'POST', path: string): Promise<string> {
    const state = await loadState();
    const { data } = await axios<{ receipt: string }>(this.buildUrl(state, path), { method });
    await saveState({ ...state, receipt: data.receipt });
    return data.receipt;
  }

  private buildUrl({ storeAccountId }: DeviceState, path: string): string {
    return `${this.apiUrl}/dev/store/${storeAccountId}/${path}`;
  }
}

async function loadState(): Promise<DeviceState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? { storeAccountId: randomUUID() } : (JSON.parse(json) as DeviceState);
}

function saveState(state: DeviceState): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
