import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ComponentRef,
} from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Destination } from '../types/message';
import type { RowLayout } from './useVisibleRows';

const GLIDE_MS = 450;
const HOP_MS = 100;
/** Above the unread divider: some of what came before, and room for the pinned bar. */
const CONTEXT_HEIGHT = 72;

/**
 * Brings an upside-down list to `destination`, and holds it there while rows
 * settle. What passes on the way is not reported as seen.
 */
export function useHoming(
  destination: Destination | undefined,
  rows: RowLayout,
  minOffset: number,
) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(destination?.isFromOlder ? Infinity : 0);
  const glides =
    !useReducedMotion() &&
    (destination?.kind === 'message' || destination?.kind === 'return');
  const screenHeight = () => rows.viewport.current?.offsetHeight ?? 0;

  function goal() {
    if (destination?.kind === 'latest') return minOffset;
    const row = destination && rows.views.get(destination.id);
    if (!row) return undefined;
    const atBottom = row.offsetTop;
    const atTop = atBottom + row.offsetHeight - screenHeight();
    const offsets = {
      return: atBottom,
      unread: atTop + CONTEXT_HEIGHT,
      // A row taller than the screen shows its start.
      message: Math.max((atBottom + atTop) / 2, atTop),
    };
    return Math.max(offsets[destination.kind], minOffset);
  }

  function steer(animated = glides) {
    const y = rows.isPaused() ? goal() : undefined;
    if (y !== undefined) scroller.current?.scrollTo({ y, animated });
  }

  const setOff = useEffectEvent(() => {
    rows.pause();
    const end = goal();
    if (end === undefined) return;
    const distance = offset.current - end;
    // A long way is covered at once, and only the last screenful glides.
    if (glides && Math.abs(distance) > screenHeight()) {
      const y = end + Math.sign(distance) * screenHeight();
      scroller.current?.scrollTo({ y, animated: false });
    }
    scroller.current?.scrollTo({ y: end, animated: glides });
  });
  const arrive = useEffectEvent(() => {
    steer(false);
    rows.resume();
  });
  useLayoutEffect(() => {
    if (!destination) return undefined;
    setOff();
    const timer = setTimeout(() => arrive(), glides ? GLIDE_MS : HOP_MS);
    return () => clearTimeout(timer);
  }, [destination, glides]);

  return {
    scroller,
    steer,
    trackOffset(y: number) {
      offset.current = y;
    },
  };
}
