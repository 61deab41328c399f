// SKELETON
export class BrowserDeviceLock {}
