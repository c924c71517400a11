import { useEffect, useEffectEvent } from 'react';

const CHECK_INTERVAL_MS = 1000;

/**
 * Calls `onCheck` every second. Android stops timers in the background and the user can change the clock, so a
 * deadline is detected by comparing timestamps, never by one long timer.
 */
export function useClockCheck(onCheck: () => void): void {
  const checkClock = useEffectEvent(onCheck);

  useEffect(() => {
    const intervalId = setInterval(() => checkClock(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
