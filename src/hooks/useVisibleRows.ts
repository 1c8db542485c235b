import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { IdRange } from '../types/message';
import { countWhile } from '../utils/countWhile';

export type RowView = ComponentRef<typeof View>;
export type RowViews = Map<number, RowView>;

/** Lets the scroll position catch up with a change of rows before it is read. */
const SETTLE_MS = 60;
const MAX_WAIT_MS = 500;
/** A sliver of a row at the screen's edge has not been seen. */
const SEEN_FROM_DP = 16;

/** Reports which of the rows registered in `views` lie inside `viewport`. */
export function useVisibleRows(
  ids: number[],
  onVisible?: (range: IdRange) => void,
) {
  const viewport = useRef<RowView>(null);
  const isPaused = useRef(false);
  const [views] = useState<RowViews>(() => new Map());

  const mounted = () => ids.filter(id => views.has(id));
  const countAbove = (rows: number[], side: 'top' | 'bottom', y: number) =>
    countWhile(
      rows,
      id => (views.get(id)?.getBoundingClientRect()[side] ?? 0) < y,
    );

  const measureAfresh = useDebouncedCallback(
    () => {
      const frame = viewport.current?.getBoundingClientRect();
      if (!frame?.height || isPaused.current) return;
      const rows = mounted();
      const first = countAbove(rows, 'bottom', frame.top + SEEN_FROM_DP);
      const end = countAbove(rows, 'top', frame.bottom - SEEN_FROM_DP);
      if (first < end)
        onVisible?.({ oldest: rows[first], newest: rows[end - 1] });
    },
    SETTLE_MS,
    { maxWait: MAX_WAIT_MS },
  );
  useEffect(() => {
    measureAfresh();
  }, [ids, onVisible, measureAfresh]);

  return {
    viewport,
    views,
    measureAfresh,
    measureSoon: () => measureAfresh.isPending() || measureAfresh(),
    isPaused: () => isPaused.current,
    pause() {
      isPaused.current = true;
    },
    resume() {
      isPaused.current = false;
      measureAfresh();
    },
    /** `depth` is from the top of the viewport. */
    rowAt(depth: number) {
      const y = (viewport.current?.getBoundingClientRect().top ?? 0) + depth;
      const rows = mounted();
      return rows.slice(0, countAbove(rows, 'top', y)).at(-1);
    },
  };
}

export type RowLayout = ReturnType<typeof useVisibleRows>;
