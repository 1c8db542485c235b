import { useEffect, useEffectEvent, useReducer } from 'react';
import { onTick } from '../utils/clock';
import { secondsUntil } from '../utils/time';

interface Options {
  round?(seconds: number): number;
  /** Stops the redrawing, not the time. */
  isPaused?: boolean;
}

/** The seconds left until `time`, redrawing only when their rounded value changes. */
export function useCountdown(
  time = 0,
  { round = Math.ceil, isPaused }: Options = {},
) {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const shown = round(secondsUntil(time));
  const check = useEffectEvent(() => {
    if (round(secondsUntil(time)) !== shown) redraw();
  });
  const isRunning = shown > 0 && !isPaused;
  useEffect(() => (isRunning ? onTick(() => check()) : undefined), [isRunning]);
  return shown;
}
