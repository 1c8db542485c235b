import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { IdRange } from '../types/message';
import { countWhile } from '../utils/countWhile';

type HostView = ComponentRef<typeof View>;
export type RowViews = Map<number, HostView>;

/** Lets the scroll position catch up with a change of rows before it is read. */
const SETTLE_MS = 60;
const MAX_WAIT_MS = 500;
/** A sliver of a row at the screen's edge has not been seen. */
const SEEN_FROM_DP = 16;

/** Reports which of the rows registered in `views` lie inside `viewport`. */
export function useVisibleRows(
  ids: number[],
  onVisible: (range: IdRange) => void,
) {
  const viewport = useRef<HostView>(null);
  const [views] = useState<RowViews>(() => new Map());

  const measureAfresh = useDebouncedCallback(
    () => {
      const frame = viewport.current?.getBoundingClientRect();
      if (!frame?.height) return;
      const mounted = ids.filter(id => views.has(id));
      const edge = (id: number, side: 'top' | 'bottom') =>
        views.get(id)?.getBoundingClientRect()[side] ?? 0;
      const first = countWhile(
        mounted,
        id => edge(id, 'bottom') < frame.top + SEEN_FROM_DP,
      );
      const end = countWhile(
        mounted,
        id => edge(id, 'top') < frame.bottom - SEEN_FROM_DP,
      );
      if (first < end)
        onVisible({ oldest: mounted[first], newest: mounted[end - 1] });
    },
    SETTLE_MS,
    { maxWait: MAX_WAIT_MS },
  );
  useEffect(() => {
    measureAfresh();
  }, [ids, measureAfresh]);

  const measureSoon = () => measureAfresh.isPending() || measureAfresh();
  return { viewport, views, measureSoon, measureAfresh };
}
