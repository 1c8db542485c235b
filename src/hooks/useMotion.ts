import { useReducedMotion } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';
import { ANIMATION_DELAY_MS } from '../config/limits';

/** Lags behind `isOnScreen`, so that neither scrolling nor a jump starts and stops players. */
export function useMotion(isOnScreen: boolean) {
  const [isSettled] = useDebounce(isOnScreen, ANIMATION_DELAY_MS);
  const isReduced = useReducedMotion();
  return { isSettled, mayMove: isSettled && !isReduced };
}
