import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PICKER_SCREENS } from '../../config/limits';
import { useLookup } from '../../hooks/useLookup';
import { describeFailure } from '../../i18n/describe';
import { findPeople } from '../../redux/features/peers/peersThunks';
import { toNameQuery } from '../../utils/text';
import { ChatListSkeleton } from '../chatList/ChatListSkeleton';
import { ErrorState } from '../ErrorState';
import { NothingFound } from '../NothingFound';
import { SearchBox } from '../SearchBox';

interface Props {
  /** Hidden during a search. */
  above?: ReactElement;
  renderPerson(userId: number): ReactElement;
}

export function PeopleList({ above, renderPerson }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const query = toNameQuery(typed);
  const { result, failure, retry } = useLookup(findPeople, query);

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
        keyExtractor={String}
        windowSize={PICKER_SCREENS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
        ListHeaderComponent={query ? undefined : above}
        ListEmptyComponent={inPlaceOfPeople()}
        renderItem={({ item }) => renderPerson(item)}
      />
    </>
  );
}
