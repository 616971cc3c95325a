import { useEffect, useState } from 'react';

/**
 * Returns the whole seconds left of `durationMs`, counted from mount. It reads the clock, because
 * timers pause while the app is in the background.
 */
export function useCountdown(durationMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const [deadlineMs] = useState(nowMs + durationMs);
  const secondsLeft = Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
