import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useChatActionSheet } from '../../hooks/useChatActionSheet';
import { useOpenChat } from '../../hooks/useOpenChat';
import { describeFailure } from '../../i18n/describe';
import { moreChatsWanted } from '../../redux/features/chats/chatsSlice';
import type { ChatListName } from '../../types/chat';
import { ChatActionSheet } from '../chatInfo/ChatActionSheet';
import { ErrorState } from '../ErrorState';
import { Emblem } from '../Emblem';
import { Explanation } from '../Explanation';
import { MessageCircle } from '../icons';
import { ChatListSkeleton } from './ChatListSkeleton';
import { ChatRow } from './ChatRow';

/** What stands in for the chats that are not there, or not there yet. */
function Remainder({
  list,
  isWholeList,
}: {
  list: ChatListName;
  isWholeList?: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { status, failure } = useStoreSelector(
    state => state.chats[list].paging,
  );
  if (failure) {
    return (
      <ErrorState
        title={t('chatList.failed')}
        reason={describeFailure(t, failure)}
        onRetry={() => dispatch(moreChatsWanted(list))}
      />
    );
  }
  if (status !== 'complete')
    return <ChatListSkeleton rows={isWholeList ? 8 : 1} />;
  if (!isWholeList) return null;
  return (
    <Explanation
      picture={<Emblem icon={MessageCircle} />}
      title={t('chatList.empty', { context: list })}
      text={t('chatList.emptyHint', { context: list })}
    />
  );
}

interface Props {
  list: ChatListName;
  above?: ReactElement;
  /** Free space after the last row, in place of the screen's bottom inset. */
  clearance?: number;
}

const Rows = memo(
  ({
    list,
    ids,
    above,
    clearance,
    onHold,
  }: Props & { ids: number[]; onHold(chatId: number): void }) => {
    const dispatch = useStoreDispatch();
    const { bottom } = useSafeAreaInsets();
    const openChat = useOpenChat();
    const loadMore = useCallback(() => {
      dispatch(moreChatsWanted(list));
    }, [dispatch, list]);
    useEffect(loadMore, [loadMore]);
    const renderItem = useCallback(
      ({ item }: { item: number }) => (
        <ChatRow chatId={item} onOpen={openChat} onHold={onHold} />
      ),
      [openChat, onHold],
    );
    if (ids.length === 0)
      return (
        <>
          {above}
          <Remainder list={list} isWholeList />
        </>
      );
    return (
      <FlatList
        data={ids}
        keyExtractor={String}
        renderItem={renderItem}
        initialNumToRender={12}
        windowSize={7}
        onEndReached={loadMore}
        ListHeaderComponent={above}
        ListFooterComponent={<Remainder list={list} />}
        ListFooterComponentStyle={{ paddingBottom: clearance ?? bottom }}
      />
    );
  },
);

export function ChatList(props: Props) {
  const ids = useStoreSelector(state => state.chats[props.list].ids);
  // A burst reorders the list with every batch, and only its last order is worth drawing.
  const settled = useDeferredValue(ids);
  const sheet = useChatActionSheet();
  return (
    <>
      <Rows
        {...props}
        ids={settled.length > 0 ? settled : ids}
        onHold={sheet.open}
      />
      <ChatActionSheet sheet={sheet} />
    </>
  );
}
