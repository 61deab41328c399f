// Route params must be serializable, so the Paywall receives the id of its callback.
let latestCallbackId = 0;
let latestCallback: (() => void) | undefined;

/** Replaces the previous callback and returns the id of `callback`. */
export function registerUnlockCallback(callback: () => void): number {
  latestCallback = callback;
  latestCallbackId += 1;
  return latestCallbackId;
}

/** Runs the callback of `callbackId` at most once. */
export function runUnlockCallback(callbackId: number | undefined): void {
  if (callbackId !== latestCallbackId) return;
  const callback = latestCallback;
  latestCallback = undefined;
  callback?.();
}
