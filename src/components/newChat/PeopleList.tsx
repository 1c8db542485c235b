import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLookup } from '../../hooks/useLookup';
import { useStartChat } from '../../hooks/useStartChat';
import { describeFailure } from '../../i18n/describe';
import { findPeople } from '../../redux/features/peers/peersThunks';
import { gutter } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { toNameQuery } from '../../utils/text';
import { ChatListSkeleton } from '../chatList/ChatListSkeleton';
import { ErrorState } from '../ErrorState';
import { NothingFound } from '../NothingFound';
import { SearchBox } from '../SearchBox';
import { UserRow } from '../UserRow';

interface Props {
  /** The chat that a tap starts. */
  kind: 'private' | 'secret';
  /** Hidden during a search. */
  above: ReactElement;
}

export function PeopleList({ kind, above }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const query = toNameQuery(typed);
  const { result, failure, retry } = useLookup(findPeople, query);
  const { start, busyUserId } = useStartChat(kind);

  function inPlaceOfPeople() {
    if (failure)
      return (
        <ErrorState
          title={t('newChat.failed')}
          reason={describeFailure(t, failure)}
          onRetry={retry}
        />
      );
    if (!result) return <ChatListSkeleton rows={4} />;
    return (
      <NothingFound>
        {t(query ? 'newChat.noMatch' : 'newChat.nobody')}
      </NothingFound>
    );
  }

  return (
    <>
      <SearchBox
        placeholder={t('newChat.placeholder')}
        query={typed}
        onChange={setTyped}
      />
      <FlatList
        data={failure ? [] : result}
        extraData={busyUserId}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
        ListHeaderComponent={query ? undefined : above}
        ListEmptyComponent={inPlaceOfPeople()}
        renderItem={({ item: userId }) => (
          <UserRow
            userId={userId}
            inset={gutter.list}
            accessibilityHint={t(`newChat.hint.${kind}`)}
            onPress={() => start(userId)}
          >
            {userId === busyUserId && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.primary}
              />
            )}
          </UserRow>
        )}
      />
    </>
  );
}
