import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PICKER_SCREENS } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useOpenChat } from '../../hooks/useOpenChat';
import { describeFailure } from '../../i18n/describe';
import { matchContacts } from '../../redux/features/friends/matchContacts';
import { findChatWith } from '../../redux/features/peers/peersThunks';
import { gutter } from '../../theme/tokens';
import { ChatListSkeleton } from '../chatList/ChatListSkeleton';
import { ErrorState } from '../ErrorState';
import { Info } from '../icons';
import { Note } from '../Note';
import { NothingFound } from '../NothingFound';
import { Strip } from '../Strip';
import { UserRow } from '../UserRow';

export function FriendList() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const openChat = useOpenChat();
  const { matches, progress, failure, runId } = useStoreSelector(
    state => state.friends,
  );
  const inPlaceOfFriends = runId ? (
    <ChatListSkeleton rows={4} />
  ) : (
    <NothingFound>{t('friends.nobody')}</NothingFound>
  );
  return (
    <>
      {progress && <Strip text={t('friends.progress', progress)} />}
      <FlatList
        data={matches}
        windowSize={PICKER_SCREENS}
        keyExtractor={({ userId }) => String(userId)}
        ListHeaderComponent={
          failure ? (
            <ErrorState
              title={t('friends.failed')}
              reason={describeFailure(t, failure)}
              onRetry={() => dispatch(matchContacts())}
            />
          ) : (
            <View style={styles.note}>
              <Note icon={Info}>{t('friends.reminder')}</Note>
            </View>
          )
        }
        ListEmptyComponent={failure ? undefined : inPlaceOfFriends}
        renderItem={({ item: { userId, deviceName } }) => (
          <UserRow
            userId={userId}
            name={deviceName}
            inset={gutter.list}
            accessibilityHint={t('newChat.hint.private')}
            onPress={() => dispatch(findChatWith(userId, openChat))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: gutter.list, paddingVertical: 8 },
});
