import { useEffect, useReducer } from 'react';
import { secondsUntil } from '../utils/time';

/** Whole seconds left until `time`, redrawing as each passes. */
export function useCountdown(time = 0) {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const seconds = secondsUntil(time);
  const isRunning = seconds > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(tick, (time - Date.now()) % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [time, ticks, isRunning]);
  return seconds;
}
