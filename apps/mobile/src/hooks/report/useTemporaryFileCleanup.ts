// SKELETON
export function useTemporaryFileCleanup(): void {}
