import { hasPremiumAccess } from './entitlements';

it.each(['active', 'canceled', 'grace_period'] as const)(
  'grants access with status %s',
  (status) => {
    expect(hasPremiumAccess(status)).toBe(true);
  },
);

it.each(['free', 'expired', 'refunded'] as const)('denies access with status %s', (status) => {
  expect(hasPremiumAccess(status)).toBe(false);
});
