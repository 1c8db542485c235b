import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Screen } from '../components/Screen';
import { LinkRow } from '../components/search/LinkRow';
import { ResultRow } from '../components/search/ResultRow';
import { ServerStatus } from '../components/search/ServerStatus';
import { SearchBox } from '../components/SearchBox';
import { BackButton } from '../components/TitleBar';
import { useStoreDispatch } from '../hooks/store';
import { useGlobalSearch } from '../hooks/useGlobalSearch';
import { useOpenChat } from '../hooks/useOpenChat';
import { findChatWith } from '../redux/features/peers/peersThunks';
import { font, gutter, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'globalSearch' });
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const search = useGlobalSearch(typed);
  const openChat = useOpenChat();
  // Only users have positive ids, and a user may have no chat yet.
  const open = useCallback(
    (id: number) =>
      id > 0 ? dispatch(findChatWith(id, openChat)) : openChat(id),
    [dispatch, openChat],
  );
  const sections = [
    { key: 'own', title: t('own'), data: search.ownIds },
    { key: 'public', title: t('public'), data: search.publicIds ?? [] },
  ];
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton onPress={navigation.goBack} />
        <SearchBox
          autoFocus
          placeholder={t('placeholder')}
          query={typed}
          onChange={setTyped}
          style={styles.box}
        />
      </View>
      <ConnectionBanner />
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingBottom: bottom }}
        ListHeaderComponent={search.link && <LinkRow {...search.link} />}
        ListFooterComponent={<ServerStatus search={search} />}
        renderSectionHeader={({ section }) => (
          <Text role="heading" style={styles.section}>
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => <ResultRow peerId={item} onOpen={open} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  box: { flex: 1, marginLeft: 6 },
  section: {
    ...type.body,
    fontFamily: font.semibold,
    paddingHorizontal: gutter.list,
    paddingTop: 12,
    paddingBottom: 4,
    color: colors.muted,
  },
}));
