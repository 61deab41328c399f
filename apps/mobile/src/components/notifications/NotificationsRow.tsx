// SKELETON
export function NotificationsRow() {
  return null;
}
