import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useLayoutEffect, useRef, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { shallowEqual, useStore } from 'react-redux';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useSwipeToReply, type Swipe } from '../../hooks/useSwipeToReply';
import {
  selectMessage,
  selectRowIds,
  selectWindow,
} from '../../redux/features/history/historySelectors';
import { watchingChanged } from '../../redux/features/history/historySlice';
import { reportVisible } from '../../redux/features/history/historyThunks';
import { followsArrivals } from '../../redux/features/history/historyWindow';
import type { RootState } from '../../redux/types';
import { themedStyles } from '../../theme/useTheme';
import type { IdRange } from '../../types/message';
import type { TextFormat } from '../../types/text';
import { HistoryStatus } from './HistoryStatus';
import { JumpButtons } from './JumpButtons';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageRow } from './MessageRow';

interface Props {
  chatId: number;
  onMenu(id: number): void;
  onLink(link: TextFormat): void;
}

function Messages({
  ref,
  chatId,
  swipe,
  onMenu,
  onLink,
}: Props & { ref: Ref<MessageListHandle>; swipe: Swipe }) {
  const dispatch = useStoreDispatch();
  const shown = useStoreSelector(state => {
    const window = selectWindow(state, chatId);
    const { run, hasNewer, destination } = window ?? {};
    return {
      run,
      hasNewer,
      destination,
      isAtNewest: window && followsArrivals(window),
      // This turns true together with the jump that a return makes, and never before it.
      isBack: window?.leftAtId === undefined,
      isForeground: state.device.isForeground,
    };
  }, shallowEqual);

  const ids = useStoreSelector(
    state => selectRowIds(state, chatId),
    shallowEqual,
  );

  // Under another screen the list keeps its layout, but nobody sees it.
  const isWatched = useIsFocused() && shown.isForeground;
  useLayoutEffect(() => {
    dispatch(watchingChanged({ chatId, isWatched }));
  }, [dispatch, chatId, isWatched]);

  const onVisible = useCallback(
    (range: IdRange) => dispatch(reportVisible(chatId, range)),
    [dispatch, chatId],
  );
  const renderRow = useCallback(
    (id: number, previousId?: number) => (
      <MessageRow
        chatId={chatId}
        id={id}
        previousId={previousId}
        onMenu={onMenu}
        onLink={onLink}
      />
    ),
    [chatId, onMenu, onLink],
  );

  if (ids.length === 0) return <HistoryStatus chatId={chatId} />;
  return (
    <MessageList
      // Another run shares no rows with this one, so there is no place to hold.
      key={shown.run}
      ref={ref}
      ids={ids}
      renderRow={renderRow}
      followsNewest={!shown.hasNewer}
      isAtNewest={shown.isAtNewest}
      destination={shown.destination}
      swipe={swipe}
      onVisible={isWatched && shown.isBack ? onVisible : undefined}
      above={<HistoryStatus chatId={chatId} />}
    />
  );
}

export const History = memo(
  ({ onReply, ...props }: Props & { onReply?(id: number): void }) => {
    const { chatId } = props;
    const styles = useStyles();
    const store = useStore<RootState>();
    const list = useRef<MessageListHandle>(null);
    const answerableAt = useCallback(
      (y: number) => {
        const message = selectMessage(
          store.getState(),
          chatId,
          list.current?.rowAt(y),
        );
        return message?.sendState === 'sent' &&
          message.content.type !== 'service'
          ? message.id
          : undefined;
      },
      [store, chatId],
    );
    const { gesture, swipe } = useSwipeToReply(answerableAt, onReply);
    return (
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.history}>
          <Messages ref={list} swipe={swipe} {...props} />
          <JumpButtons chatId={chatId} />
        </View>
      </GestureDetector>
    );
  },
);

const useStyles = themedStyles(colors => ({
  history: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
