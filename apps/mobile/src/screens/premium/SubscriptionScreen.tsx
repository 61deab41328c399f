// SKELETON
export function SubscriptionScreen() {
  return null;
}
