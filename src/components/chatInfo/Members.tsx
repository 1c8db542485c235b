import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useDebounce } from 'use-debounce';
import { MEMBERS_SHOWN, SEARCH_DELAY_MS } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useLookup } from '../../hooks/useLookup';
import { useOpenChat } from '../../hooks/useOpenChat';
import { describeFailure } from '../../i18n/describe';
import { selectMembership } from '../../redux/features/peers/peersSelectors';
import {
  findChatWith,
  findMembers,
} from '../../redux/features/peers/peersThunks';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Member } from '../../types/chat';
import { toNameQuery } from '../../utils/text';
import { ErrorState } from '../ErrorState';
import { NothingFound } from '../NothingFound';
import { SearchBox } from '../SearchBox';
import { SettingsGroup } from '../settings/SettingsGroup';
import { UserRow } from '../UserRow';
import { Spinner } from '../Spinner';

function MemberRow({ userId, role }: Member) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const openChat = useOpenChat();
  return (
    <UserRow
      userId={userId}
      accessibilityHint={t('newChat.hint.private')}
      onPress={() => dispatch(findChatWith(userId, openChat))}
    >
      {role && <Text style={styles.role}>{t(`chatInfo.${role}`)}</Text>}
    </UserRow>
  );
}

export function Members({ chatId }: { chatId: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(toNameQuery(typed), SEARCH_DELAY_MS);
  const isLarge = useStoreSelector(
    state =>
      (selectMembership(state, chatId)?.memberCount ?? 0) > MEMBERS_SHOWN,
  );
  const { result, failure, retry } = useLookup(findMembers, {
    chatId,
    query,
    purpose: 'list',
  });

  function content() {
    if (failure?.reason === 'membersHidden')
      return <NothingFound>{describeFailure(t, failure)}</NothingFound>;
    if (failure)
      return (
        <ErrorState
          title={t('chatInfo.membersFailed')}
          reason={describeFailure(t, failure)}
          onRetry={retry}
        />
      );
    if (!result) return <Spinner style={styles.spinner} />;
    if (result.length === 0)
      return <NothingFound>{t('chatInfo.noMember')}</NothingFound>;
    return result.map(member => <MemberRow key={member.userId} {...member} />);
  }

  return (
    <SettingsGroup title={t('chatInfo.members')} holds="rows">
      {isLarge && (
        <SearchBox
          placeholder={t('chatInfo.findMember')}
          query={typed}
          onChange={setTyped}
        />
      )}
      {content()}
    </SettingsGroup>
  );
}

const useStyles = themedStyles(colors => ({
  role: { ...type.caption, color: colors.muted },
  spinner: { padding: 24 },
}));
