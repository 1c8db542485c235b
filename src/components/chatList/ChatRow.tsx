import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import {
  selectChat,
  selectDelivery,
  selectIsMuted,
} from '../../redux/features/chats/chatsSelectors';
import { MINOR_TEXT_MAX_SCALE, listRow, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { formatListTime } from '../../utils/time';
import { Avatar } from '../Avatar';
import { CountBadge } from '../CountBadge';
import { DeliveryMark } from '../DeliveryMark';
import { BellOff, Lock, Pin } from '../icons';
import { MessageGuard } from '../MessageGuard';
import { Touchable } from '../Touchable';
import { ChatPreview } from './ChatPreview';

interface Props {
  chatId: number;
  onOpen(chatId: number): void;
  onHold(chatId: number): void;
}

export const ChatRow = memo(({ chatId, onOpen, onHold }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const identity = useChatIdentity(chatId);
  const chat = useStoreSelector(state => selectChat(state, chatId));
  const delivery = useStoreSelector(state =>
    selectDelivery(state, chat?.lastMessage),
  );
  const isMuted = useStoreSelector(state => selectIsMuted(state, chat));
  const today = useStoreSelector(state => state.device.today);
  const uses24HourClock = useStoreSelector(
    state => state.device.uses24HourClock,
  );
  if (!chat) return null;
  return (
    <Touchable
      accessibilityHint={t('chatList.openHint')}
      onPress={() => onOpen(chatId)}
      onLongPress={() => onHold(chatId)}
      style={styles.row}
    >
      <Avatar {...identity} size={52} />
      <View style={styles.body}>
        <View style={styles.line}>
          {chat.type === 'secret' && (
            <View role="img" aria-label={t('chatList.secret')}>
              <Lock size={13} color={colors.icon} />
            </View>
          )}
          <Text numberOfLines={1} style={styles.name}>
            {identity.name}
          </Text>
          {isMuted && (
            <View role="img" aria-label={t('chatList.muted')}>
              <BellOff size={12} color={colors.muted} />
            </View>
          )}
          {chat.isPinned && (
            <View role="img" aria-label={t('chatList.pinned')}>
              <Pin size={12} color={colors.muted} />
            </View>
          )}
          {delivery && <DeliveryMark delivery={delivery} />}
          {chat.lastMessage && (
            <Text
              maxFontSizeMultiplier={MINOR_TEXT_MAX_SCALE}
              style={styles.time}
            >
              {formatListTime(chat.lastMessage.date, today, uses24HourClock)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <MessageGuard message={chat.lastMessage}>
            <ChatPreview chat={chat} />
          </MessageGuard>
          {(chat.unreadCount > 0 || chat.isMarkedUnread) && (
            <CountBadge count={chat.unreadCount} isMuted={isMuted} />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    ...listRow,
    paddingVertical: 8,
  },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 20 },
  name: {
    ...type.name,
    flex: 1,
    marginRight: 4,
    color: colors.text,
    textAlign: 'left',
  },
  time: { ...type.time, color: colors.muted },
}));
