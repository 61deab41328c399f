// SKELETON
export function GoogleCalendarScreen() {
  return null;
}
