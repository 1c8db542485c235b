// The store holds a bounded window of a chat, so every row in it is mounted and
// its place on screen is exact. The list is drawn upside down: it opens at the
// newest message, and an older page grows the far end without moving the reader.
import {
  memo,
  useImperativeHandle,
  useState,
  type ComponentProps,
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
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFlash } from '../../hooks/useFlash';
import { useHoming } from '../../hooks/useHoming';
import { useMountedRows } from '../../hooks/useMountedRows';
import type { Swipe } from '../../hooks/useSwipeToReply';
import {
  useVisibleRows,
  type RowView,
  type RowViews,
} from '../../hooks/useVisibleRows';
import type { Destination, IdRange } from '../../types/message';
import { Flash, ReplyDisc } from './RowEffects';

export interface MessageListHandle {
  /** The id of the row this far below the top of the list. */
  rowAt(depth: number): number | undefined;
}

interface MessageListProps {
  ref?: Ref<MessageListHandle>;
  /** Oldest first. */
  ids: number[];
  renderRow(id: number, previousId?: number): ReactNode;
  /** Whether a reader at the newest row is carried on to rows added after it. */
  followsNewest: boolean;
  /** The reader is known to be there now. */
  isAtNewest?: boolean;
  /** The list goes to each new one. */
  destination?: Destination;
  swipe?: Swipe;
  onVisible?(range: IdRange): void;
  above?: ReactNode;
}

const HOLD = { minIndexForVisible: 0 };
const FOLLOW = { ...HOLD, autoscrollToTopThreshold: 40 };
// Android 13 can freeze on a view that is flipped on one axis only.
const FLIP = Platform.OS === 'android' ? { scale: -1 } : { scaleY: -1 };

interface CellProps extends Pick<MessageListProps, 'renderRow'> {
  id: number;
  previousId?: number;
  views: RowViews;
  effect?: ReactNode;
  style?: ComponentProps<typeof Animated.View>['style'];
}

const Cell = memo(
  ({ id, previousId, renderRow, views, effect, style }: CellProps) => (
    <Animated.View
      style={style ?? styles.flipped}
      ref={(view: RowView | null) => {
        if (view) views.set(id, view);
        else views.delete(id);
      }}
    >
      {effect}
      {renderRow(id, previousId)}
    </Animated.View>
  ),
);

export function MessageList({
  ref,
  ids,
  renderRow,
  followsNewest,
  isAtNewest,
  destination,
  swipe,
  onVisible,
  above,
}: MessageListProps) {
  // A browser holds the reader's place at every offset but zero.
  const minOffset = Platform.OS === 'web' && !followsNewest ? 1 : 0;
  // It also lets go if this style changes, so the first render decides it.
  const [isAlwaysScrollable] = useState(minOffset > 0);
  const rows = useVisibleRows(ids, onVisible);
  const { scroller, steer, trackOffset } = useHoming(
    destination,
    rows,
    minOffset,
  );
  const flash = useFlash(destination);
  const travel = swipe?.travel;
  const pulled = useAnimatedStyle(() => ({
    transform: [FLIP, { translateX: travel?.get() ?? 0 }],
  }));
  useImperativeHandle(ref, () => rows);

  function onScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
    trackOffset(contentOffset.y);
    rows.measureSoon();
    if (minOffset && contentOffset.y < minOffset)
      scroller.current?.scrollTo({ y: minOffset, animated: false });
  }

  function onResize() {
    steer();
    rows.measureAfresh();
  }

  const isMounted = useMountedRows(ids, destination?.id, isAtNewest);
  const cells = [];
  for (let index = ids.length - 1; index >= 0; index--) {
    if (!isMounted(index)) continue;
    const id = ids[index];
    const isSwiped = swipe?.id === id;
    cells.push(
      <Cell
        key={id}
        id={id}
        previousId={ids[index - 1]}
        renderRow={renderRow}
        views={rows.views}
        style={isSwiped ? pulled : undefined}
        effect={
          isSwiped ? (
            <ReplyDisc {...swipe} />
          ) : (
            flash?.id === id && <Flash jump={flash} />
          )
        }
      />,
    );
  }

  return (
    <View ref={rows.viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        ref={scroller}
        testID="history"
        style={styles.flipped}
        contentContainerStyle={[
          styles.content,
          isAlwaysScrollable && styles.scrollable,
        ]}
        maintainVisibleContentPosition={followsNewest ? FOLLOW : HOLD}
        // On Android the flip would put the bar on the left.
        showsVerticalScrollIndicator={Platform.OS !== 'android'}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        scrollEventThrottle={32}
        onScroll={onScroll}
        onScrollBeginDrag={rows.resume}
        onLayout={onResize}
        onContentSizeChange={onResize}
      >
        {cells}
        <View style={styles.flipped}>{above}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    paddingTop: 7,
    // A browser's flex layout would measure every row again for each new one.
    ...Platform.select<object>({ web: { display: 'block' } }),
  },
  scrollable: { minHeight: '101%' },
  flipped: { transform: [FLIP] },
});
