// SKELETON
export function GoogleCalendarRow() {
  return null;
}
