// SKELETON
export function BillingSection() {
  return null;
}
