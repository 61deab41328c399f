// SKELETON
export function DataTransferScreen() {
  return null;
}
