// SKELETON
export function NotifierSection() {
  return null;
}
