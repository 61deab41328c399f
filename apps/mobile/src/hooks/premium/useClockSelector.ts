import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';

// A single timeout would miss time spent in the background and changes to the device clock.
const CLOCK_POLL_INTERVAL_MS = 2_000;

/** Renders again when the primitive result of `select` changes with the current time. */
export function useClockSelector<Value>(select: (now: Date) => Value): Value {
  const { clock, dateStore } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
      const unsubscribeFromDate = dateStore.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribeFromDate();
      };
    },
    [dateStore],
  );
  return useSyncExternalStore(subscribe, () => select(clock.getNow()));
}
