// SKELETON
export type DeviceLock = object;

export function createDeviceLock(): DeviceLock {
  return {};
}
