import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useActivity } from '../../hooks/useActivity';
import { useMessageLine } from '../../hooks/useMessageLine';
import { isGroup } from '../../redux/features/chats/chatsSelectors';
import { selectMembership } from '../../redux/features/peers/peersSelectors';
import type { RootState } from '../../redux/types';
import { font, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Chat } from '../../types/chat';
import { isolated, oneLine } from '../../utils/text';

/** What a secret chat's row says in place of its last message. */
function selectStandIn(state: RootState, chat: Chat) {
  if (chat.type !== 'secret') return undefined;
  // A locked phone has no app in front.
  if (!state.device.isForeground) return 'hidden';
  const standing = selectMembership(state, chat.id)?.standing;
  if (standing === 'secretPending' || standing === 'secretClosed')
    return standing;
  return chat.lastMessage || chat.draft?.text ? undefined : 'empty';
}

export function ChatPreview({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = chat.lastMessage;
  const draftText = chat.draft?.text;
  const { sender, line } = useMessageLine(last, 'firstName');
  const activity = useActivity(chat.id);
  const standIn = useStoreSelector(state => selectStandIn(state, chat));
  if (standIn)
    return (
      <Text numberOfLines={1} style={styles.preview}>
        {t(`secret.preview.${standIn}`)}
      </Text>
    );
  if (activity)
    return (
      <Text numberOfLines={1} style={[styles.preview, styles.live]}>
        {activity}
      </Text>
    );

  function prefix() {
    if (draftText) return t('chatList.draft');
    if (!last || !isGroup(chat) || last.content.type === 'service')
      return undefined;
    return last.isOutgoing ? t('common.you') : sender;
  }

  const who = prefix();
  return (
    <Text
      numberOfLines={1}
      style={[styles.preview, chat.unreadCount > 0 && styles.unread]}
    >
      {who !== undefined && (
        <Text style={draftText ? styles.live : styles.sender}>
          {isolated(who)}:{' '}
        </Text>
      )}
      {oneLine(draftText || line)}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  preview: {
    ...type.preview,
    flex: 1,
    marginRight: 4,
    color: colors.muted,
    textAlign: 'left',
  },
  unread: { fontFamily: font.medium, color: colors.text },
  sender: { color: colors.text },
  live: { fontFamily: font.medium, color: colors.accent },
}));
