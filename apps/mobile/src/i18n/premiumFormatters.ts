import { calculateSavingPercent, type Plan } from '@tidelle/core';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';

import { APP_STORE_ID } from '../services/billing/appStore';

const MICROS_PER_UNIT = 1_000_000;

export function formatPrice(priceMicros: number, currencyCode: string): string {
  return new Intl.NumberFormat(getLocales()[0].languageTag, {
    style: 'currency',
    currency: currencyCode,
  }).format(priceMicros / MICROS_PER_UNIT);
}

export function formatPricePerPeriod({ id, priceMicros, currencyCode }: Plan): string {
  return t(`premium.plans.${id}.price`, { price: formatPrice(priceMicros, currencyCode) });
}

/** Returns `undefined` when `plan` saves nothing. */
export function formatSaving(plan: Plan, plans: readonly Plan[]): string | undefined {
  const percent = calculateSavingPercent(plan, plans);
  return percent > 0 ? t('premium.saving', { percent }) : undefined;
}

export function getStoreName(): string {
  return t(`premium.stores.${APP_STORE_ID}.name`);
}
