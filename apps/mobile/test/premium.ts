import type { Subscription } from '@tidelle/api-client';

import { FakeApi } from './FakeApi';

export const ACTIVE_SUBSCRIPTION: Subscription = {
  status: 'active',
  planId: 'yearly',
  premiumUntil: '2027-11-10T11:00:00Z',
};

/** Returns an API whose account has an active yearly subscription, unless `overrides` changes it. */
export function createPremiumApi(overrides: Partial<Subscription> = {}): FakeApi {
  const api = new FakeApi();
  api.setHandler('GET /subscription', () => ({ ...ACTIVE_SUBSCRIPTION, ...overrides }));
  return api;
}
