// SKELETON
export function BlockedPeopleScreen() {
  return null;
}
