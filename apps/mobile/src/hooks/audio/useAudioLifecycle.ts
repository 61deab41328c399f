// SKELETON
export function useAudioLifecycle(): void {}
