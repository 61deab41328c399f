const MONTH_COUNT_BY_PLAN = { monthly: 1, yearly: 12 };

export type PlanId = keyof typeof MONTH_COUNT_BY_PLAN;

export interface Plan {
  id: PlanId;
  /** The amount billed per period, in millionths of the currency unit. */
  priceMicros: number;
  /** An ISO 4217 code. */
  currencyCode: string;
}

export function calculateMonthlyPriceMicros({ id, priceMicros }: Plan): number {
  return priceMicros / MONTH_COUNT_BY_PLAN[id];
}

/** Compares `plan` with the monthly plan. It rounds down, so a saving is never overstated. */
export function calculateSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const fullPriceMicros = (monthlyPlan?.priceMicros ?? 0) * MONTH_COUNT_BY_PLAN[plan.id];
  if (fullPriceMicros <= plan.priceMicros) return 0;
  return Math.floor((100 * (fullPriceMicros - plan.priceMicros)) / fullPriceMicros);
}
