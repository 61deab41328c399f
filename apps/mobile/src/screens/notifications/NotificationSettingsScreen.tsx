// SKELETON
export function NotificationSettingsScreen() {
  return null;
}
