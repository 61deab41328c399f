// SKELETON
export function useShareSnapshotUpload(): void {}
