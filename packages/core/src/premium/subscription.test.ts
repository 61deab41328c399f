import { getSubscriptionStatus, isRenewalDue } from './subscription';

const premiumUntil = '2026-11-10T12:00:00Z';

it.each([
  ['active', '2026-11-13T11:59:59Z', 'active'],
  ['active', '2026-11-13T12:00:00Z', 'expired'],
  ['canceled', '2026-11-10T11:59:59Z', 'canceled'],
  ['canceled', '2026-11-10T12:00:00Z', 'expired'],
  ['grace_period', '2026-11-10T11:59:59Z', 'grace_period'],
  ['grace_period', '2026-11-10T12:00:00Z', 'expired'],
] as const)('evaluates cached status %s at %s as %s', (status, now, expectedStatus) => {
  expect(getSubscriptionStatus({ status, premiumUntil }, new Date(now))).toBe(expectedStatus);
});

it.each(['expired', 'refunded'] as const)(
  'keeps status %s when the clock is set back',
  (status) => {
    expect(getSubscriptionStatus({ status, premiumUntil }, new Date('2026-01-01'))).toBe(status);
  },
);

it('never expires the free status', () => {
  expect(getSubscriptionStatus({ status: 'free' }, new Date('2030-01-01'))).toBe('free');
});

it.each([
  ['active', '2026-11-10T11:59:59Z', false],
  ['active', '2026-11-10T12:00:00Z', true],
  ['canceled', '2026-11-10T12:00:00Z', false],
] as const)('reports a due renewal for status %s at %s as %s', (status, now, expected) => {
  expect(isRenewalDue({ status, premiumUntil }, new Date(now))).toBe(expected);
});
