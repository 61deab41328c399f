import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';

const POLL_INTERVAL_MS = 50;

/**
 * Counts whole seconds up to `limitSeconds` from the clock, so that late timers cause no drift.
 * It starts on mount and pauses when the app leaves the foreground.
 */
export function useStopwatch(limitSeconds: number) {
  const { clock } = useRuntime();
  const [isPaused, setIsPaused] = useState(false);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const elapsedMsRef = useRef(0);
  const isRunning = !isPaused && elapsedSeconds < limitSeconds;

  useEffect(() => {
    if (!isRunning) return;
    let previousTime = clock.getNow().getTime();
    const interval = setInterval(() => {
      const currentTime = clock.getNow().getTime();
      elapsedMsRef.current += Math.max(0, currentTime - previousTime);
      previousTime = currentTime;
      setElapsedSeconds(Math.floor(elapsedMsRef.current / 1000));
    }, POLL_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) return;
      clearInterval(interval);
      setIsPaused(true);
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, isRunning]);

  return { elapsedSeconds, isPaused, togglePause: () => setIsPaused(!isPaused) };
}
