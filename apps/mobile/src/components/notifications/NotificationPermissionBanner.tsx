// SKELETON
export function NotificationPermissionBanner(_props: { purpose: 'cycle' | 'habits' }) {
  return null;
}
