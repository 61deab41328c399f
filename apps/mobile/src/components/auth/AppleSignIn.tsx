// SKELETON
export function AppleSignIn() {
  return null;
}
