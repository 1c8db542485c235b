import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { describeFailure } from '../../i18n/describe';
import { moreChatsWanted } from '../../redux/features/chats/chatsSlice';
import { useTheme } from '../../theme/useTheme';
import { ErrorState } from '../ErrorState';
import { Explanation } from '../Explanation';
import { MessageCircle } from '../icons';
import { ChatListSkeleton } from './ChatListSkeleton';
import { ChatRow } from './ChatRow';

/** What stands in for the chats that are not there, or not there yet. */
function Remainder({ isWholeList }: { isWholeList?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const { status, failure } = useStoreSelector(state => state.chats.paging);
  if (failure) {
    return (
      <ErrorState
        title={t('chatList.failed')}
        reason={describeFailure(t, failure)}
        onRetry={() => dispatch(moreChatsWanted())}
      />
    );
  }
  if (status !== 'complete')
    return <ChatListSkeleton rows={isWholeList ? 8 : 1} />;
  if (!isWholeList) return null;
  return (
    <Explanation
      picture={
        <MessageCircle size={44} strokeWidth={1.5} color={colors.primary} />
      }
      title={t('chatList.empty')}
      text={t('chatList.emptyHint')}
    />
  );
}

function Footer() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: bottom }}>
      <Remainder />
    </View>
  );
}

export function ChatList({ onOpen }: { onOpen(chatId: number): void }) {
  const dispatch = useStoreDispatch();
  const listed = useStoreSelector(state => state.chats.listed);
  const loadMore = useCallback(() => {
    dispatch(moreChatsWanted());
  }, [dispatch]);
  useEffect(loadMore, [loadMore]);
  const renderItem = useCallback(
    ({ item }: { item: number }) => <ChatRow chatId={item} onOpen={onOpen} />,
    [onOpen],
  );
  if (listed.length === 0) return <Remainder isWholeList />;
  return (
    <FlatList
      data={listed}
      keyExtractor={String}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={7}
      onEndReached={loadMore}
      ListFooterComponent={Footer}
    />
  );
}
