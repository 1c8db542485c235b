import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useChatActionSheet } from '../../hooks/useChatActions';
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

export function ChatList({
  list,
  above,
  clearance = 0,
}: {
  list: ChatListName;
  above?: ReactElement;
  /** Free space after the last row. */
  clearance?: number;
}) {
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  const ids = useStoreSelector(state => state.chats[list].ids);
  const sheet = useChatActionSheet();
  const openChat = useOpenChat();
  const loadMore = useCallback(() => {
    dispatch(moreChatsWanted(list));
  }, [dispatch, list]);
  useEffect(loadMore, [loadMore]);
  const renderItem = useCallback(
    ({ item }: { item: number }) => (
      <ChatRow chatId={item} onOpen={openChat} onHold={sheet.open} />
    ),
    [openChat, sheet.open],
  );
  return (
    <>
      {ids.length === 0 ? (
        <>
          {above}
          <Remainder list={list} isWholeList />
        </>
      ) : (
        <FlatList
          data={ids}
          keyExtractor={String}
          renderItem={renderItem}
          initialNumToRender={12}
          windowSize={7}
          onEndReached={loadMore}
          ListHeaderComponent={above}
          ListFooterComponent={<Remainder list={list} />}
          ListFooterComponentStyle={{ paddingBottom: bottom + clearance }}
        />
      )}
      <ChatActionSheet sheet={sheet} />
    </>
  );
}
