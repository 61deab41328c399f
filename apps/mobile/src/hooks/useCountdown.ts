import { useEffect, useState } from 'react';

/** Derives the remaining seconds from a deadline, so time in the background counts. */
export function useCountdown(initialSeconds = 0) {
  const [now, setNow] = useState(() => Date.now());
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function startCountdown(seconds: number) {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }

  return { remainingSeconds, startCountdown };
}
