import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useActivity } from '../../hooks/useActivity';
import { useMessageLine } from '../../hooks/useMessageLine';
import { isGroup } from '../../redux/features/chats/chatsSelectors';
import { font, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Chat } from '../../types/chat';
import { oneLine } from '../../utils/text';

export function ChatPreview({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = chat.lastMessage;
  const draftText = chat.draft?.text;
  const { sender, line } = useMessageLine(last, 'firstName');
  const activity = useActivity(chat.id);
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
        <Text style={draftText ? styles.live : styles.sender}>{who}: </Text>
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
