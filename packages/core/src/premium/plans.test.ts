import { calculateMonthlyPriceMicros, calculateSavingPercent, type Plan } from './plans';

const MONTHLY_PLAN: Plan = { id: 'monthly', priceMicros: 4_990_000, currencyCode: 'EUR' };

function buildYearlyPlan(priceMicros: number): Plan {
  return { ...MONTHLY_PLAN, id: 'yearly', priceMicros };
}

it('divides a yearly price into 12 months', () => {
  expect(calculateMonthlyPriceMicros(buildYearlyPlan(30_000_000))).toBe(2_500_000);
});

it.each([
  ['an exact percentage', 29_940_000, 50],
  ['a percentage that is rounded down', 29_990_000, 49],
  ['zero for the price of 12 months', 59_880_000, 0],
  ['zero for a higher price', 70_000_000, 0],
])('calculates the saving as %s', (_description, priceMicros, expectedPercent) => {
  const yearlyPlan = buildYearlyPlan(priceMicros);

  expect(calculateSavingPercent(yearlyPlan, [yearlyPlan, MONTHLY_PLAN])).toBe(expectedPercent);
});

it('has no saving without a monthly plan', () => {
  const yearlyPlan = buildYearlyPlan(29_990_000);

  expect(calculateSavingPercent(yearlyPlan, [yearlyPlan])).toBe(0);
});
