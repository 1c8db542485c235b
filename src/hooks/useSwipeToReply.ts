import { useMemo, useRef, useState } from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../theme/tokens';

/** The row moves at half the finger's speed, and replies when let go past this. */
export const REPLY_TRAVEL = 40;
const MAX_TRAVEL = 64;
/** Left to the system's back gesture. */
const SCREEN_EDGE = 16;

export interface Swipe {
  id?: number;
  travel: SharedValue<number>;
}

/** One gesture for the whole list, which costs the rows nothing. Without `onReply` it is off. */
export function useSwipeToReply(
  answerableAt: (y: number) => number | undefined,
  onReply?: (id: number) => void,
) {
  const travel = useSharedValue(0);
  // A row that is still sliding home must finish, or it would be left out of line.
  const phase = useSharedValue<'idle' | 'pulling' | 'returning'>('idle');
  const [id, setId] = useState<number>();
  const held = useRef<number>(undefined);

  const config = useMemo((): PanGestureConfig => {
    function hold(y?: number) {
      held.current = y === undefined ? undefined : answerableAt(y);
      setId(held.current);
      if (y === undefined) phase.set('idle');
    }
    const reply = () => held.current && onReply?.(held.current);
    return {
      enabled: onReply !== undefined,
      activeOffsetX: 12,
      failOffsetY: [-10, 10],
      hitSlop: { left: -SCREEN_EDGE },
      onActivate: ({ y }) => {
        'worklet';
        if (phase.get() !== 'idle') return;
        phase.set('pulling');
        scheduleOnRN(hold, y);
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        if (phase.get() === 'pulling')
          travel.set(clamp(translationX / 2, 0, MAX_TRAVEL));
      },
      onDeactivate: ({ canceled }) => {
        'worklet';
        if (phase.get() !== 'pulling') return;
        phase.set('returning');
        if (!canceled && travel.get() >= REPLY_TRAVEL) scheduleOnRN(reply);
        travel.set(
          withTiming(0, { duration: motion.outMs }, () => scheduleOnRN(hold)),
        );
      },
    };
  }, [answerableAt, onReply, phase, travel]);

  return {
    gesture: usePanGesture(config),
    swipe: useMemo((): Swipe => ({ id, travel }), [id, travel]),
  };
}
