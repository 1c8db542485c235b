import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { describeMessage } from '../../i18n/describe';
import { isGroup } from '../../redux/features/chats/chatsSelectors';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import { font, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Chat } from '../../types/chat';
import { oneLine } from '../../utils/text';

export function ChatPreview({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = chat.lastMessage;
  const draftText = chat.draft?.text;
  const sender = useStoreSelector(
    state => last && selectSenderName(state, last.senderId, 'firstName'),
  );

  function prefix() {
    if (draftText) return t('chatList.draft');
    if (!last || !isGroup(chat) || last.content.type === 'service')
      return undefined;
    return last.isOutgoing
      ? t('common.you')
      : sender || t('common.deletedAccount');
  }

  const who = prefix();
  return (
    <Text
      numberOfLines={1}
      style={[styles.preview, chat.unreadCount > 0 && styles.unread]}
    >
      {who !== undefined && (
        <Text style={draftText ? styles.draft : styles.sender}>{who}: </Text>
      )}
      {oneLine(draftText || (last ? describeMessage(t, last, sender) : ''))}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  preview: { ...type.preview, flex: 1, color: colors.muted, textAlign: 'left' },
  unread: { fontFamily: font.medium, color: colors.text },
  sender: { color: colors.text },
  draft: { fontFamily: font.medium, color: colors.accent },
}));
