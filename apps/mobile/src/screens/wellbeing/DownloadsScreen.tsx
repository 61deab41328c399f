// SKELETON
export function DownloadsScreen() {
  return null;
}
