// SKELETON
export function SubscriptionRow() {
  return null;
}
