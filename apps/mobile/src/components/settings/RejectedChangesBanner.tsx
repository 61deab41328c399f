// SKELETON
export function RejectedChangesBanner() {
  return null;
}
