// The store holds a bounded window of a chat, so every row in it is mounted and
// its place on screen is exact. The list is drawn upside down: it opens at the
// newest message, and an older page grows the far end without moving the reader.
import {
  memo,
  useDeferredValue,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollEvent,
} from 'react-native';
import { useVisibleRows, type RowViews } from '../../hooks/useVisibleRows';
import type { IdRange } from '../../types/message';

export interface MessageListHandle {
  scrollToNewest(): void;
}

interface MessageListProps {
  ref?: Ref<MessageListHandle>;
  /** Oldest first. */
  ids: number[];
  renderRow(id: number, previousId?: number): ReactNode;
  /** Whether a reader at the newest row is carried on to rows added after it. */
  followsNewest: boolean;
  onVisible(range: IdRange): void;
  above?: ReactNode;
}

/** Rows drawn at once; the rest follow without blocking the screen. */
const FIRST_SCREEN_ROWS = 14;
const HOLD = { minIndexForVisible: 0 };
const FOLLOW = { ...HOLD, autoscrollToTopThreshold: 40 };

interface CellProps extends Pick<MessageListProps, 'renderRow'> {
  id: number;
  previousId?: number;
  views: RowViews;
}

const Cell = memo(({ id, previousId, renderRow, views }: CellProps) => (
  <View
    style={styles.flipped}
    ref={view => {
      if (view) views.set(id, view);
      else views.delete(id);
    }}
  >
    {renderRow(id, previousId)}
  </View>
));

export function MessageList({
  ref,
  ids,
  renderRow,
  followsNewest,
  onVisible,
  above,
}: MessageListProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const { viewport, views, measureSoon, measureAfresh } = useVisibleRows(
    ids,
    onVisible,
  );
  const oldestMounted = useDeferredValue(ids[0], Infinity);

  useImperativeHandle(
    ref,
    () => ({
      scrollToNewest: () =>
        scroller.current?.scrollTo({ y: 0, animated: false }),
    }),
    [],
  );

  function onScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
    measureSoon();
    // A browser holds the reader's place at every offset but zero.
    if (Platform.OS === 'web' && !followsNewest && contentOffset.y === 0) {
      scroller.current?.scrollTo({ y: 1, animated: false });
    }
  }

  const cells = [];
  for (let index = ids.length - 1; index >= 0; index--) {
    const id = ids[index];
    if (id < oldestMounted && cells.length >= FIRST_SCREEN_ROWS) break;
    cells.push(
      <Cell
        key={id}
        id={id}
        previousId={ids[index - 1]}
        renderRow={renderRow}
        views={views}
      />,
    );
  }

  return (
    <View ref={viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        ref={scroller}
        testID="history"
        style={styles.flipped}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={followsNewest ? FOLLOW : HOLD}
        // On Android the flip would put the bar on the left.
        showsVerticalScrollIndicator={Platform.OS !== 'android'}
        scrollsToTop={false}
        scrollEventThrottle={32}
        onScroll={onScroll}
        onLayout={measureAfresh}
        onContentSizeChange={measureAfresh}
      >
        {cells}
        <View style={styles.flipped}>{above}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingTop: 4 },
  // Android 13 can freeze on a view that is flipped on one axis only.
  flipped: {
    transform: Platform.OS === 'android' ? [{ scale: -1 }] : [{ scaleY: -1 }],
  },
});
