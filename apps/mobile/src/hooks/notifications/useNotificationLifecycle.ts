// SKELETON
export function useNotificationLifecycle(): void {}
