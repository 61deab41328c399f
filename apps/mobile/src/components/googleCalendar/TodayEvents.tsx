// SKELETON
export function TodayEvents() {
  return null;
}
