import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { describeMessage } from '../../i18n/describe';
import { isGroup, selectChat } from '../../redux/features/chats/chatsSelectors';
import { selectMessage } from '../../redux/features/history/historySelectors';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import type { TextFormat } from '../../types/text';
import { formatDay } from '../../utils/time';
import { Avatar } from '../Avatar';
import { Bubble } from './Bubble';
import { MessageFooter } from './MessageFooter';

interface Props {
  chatId: number;
  id: number;
  /** The message above, which decides whether the day and sender are named. */
  previousId?: number;
  onMenu(id: number): void;
  onLink(link: TextFormat): void;
}

function DaySeparator({ date }: { date: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useStoreSelector(state => state.device.today);
  const nearby: Partial<string[]> = [t('chat.today'), t('chat.yesterday')];
  return (
    <Text style={styles.day}>
      {nearby[differenceInCalendarDays(today, date)] ?? formatDay(date, today)}
    </Text>
  );
}

function Sender({ senderId }: { senderId: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useStoreSelector(state =>
    selectSenderName(state, senderId, 'fullName'),
  );
  return (
    <View style={styles.sender}>
      <Avatar name={name} size={20} />
      <Text numberOfLines={1} style={styles.senderName}>
        {name || t('common.deletedAccount')}
      </Text>
    </View>
  );
}

function ServiceLine({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useStoreSelector(state =>
    selectSenderName(state, message.senderId, 'fullName'),
  );
  return (
    <Text style={styles.service}>{describeMessage(t, message, name)}</Text>
  );
}

export const MessageRow = memo((props: Props) => {
  const { chatId, id, previousId, onMenu, onLink } = props;
  const styles = useStyles();
  const message = useStoreSelector(state => selectMessage(state, chatId, id));
  const previousDate = useStoreSelector(
    state => selectMessage(state, chatId, previousId)?.date,
  );
  const previousSpeaker = useStoreSelector(state => {
    const previous = selectMessage(state, chatId, previousId);
    return previous?.content.type === 'service'
      ? undefined
      : previous?.senderId;
  });
  const isInGroup = useStoreSelector(state =>
    isGroup(selectChat(state, chatId)),
  );
  if (!message) return null;

  const startsDay =
    previousDate === undefined || !isSameDay(previousDate, message.date);
  const namesSender =
    isInGroup &&
    !message.isOutgoing &&
    (startsDay || previousSpeaker !== message.senderId);
  return (
    <View style={message.isOutgoing ? styles.outgoing : styles.incoming}>
      {startsDay && <DaySeparator date={message.date} />}
      {message.content.type === 'service' ? (
        <ServiceLine message={message} />
      ) : (
        <>
          {namesSender && <Sender senderId={message.senderId} />}
          <Bubble message={message} onMenu={() => onMenu(id)} onLink={onLink} />
          <MessageFooter message={message} />
        </>
      )}
    </View>
  );
});

const row = { paddingHorizontal: gutter.chat, paddingBottom: 6 };
const centred = { alignSelf: 'center', textAlign: 'center' } as const;

const useStyles = themedStyles(colors => ({
  incoming: { ...row, alignItems: 'flex-start' },
  outgoing: { ...row, alignItems: 'flex-end' },
  day: {
    ...type.captionStrong,
    ...centred,
    paddingVertical: 12,
    color: colors.muted,
  },
  service: {
    ...type.caption,
    ...centred,
    paddingVertical: 6,
    color: colors.muted,
  },
  sender: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '83%',
    paddingVertical: 4,
  },
  senderName: { ...type.captionStrong, flexShrink: 1, color: colors.text },
}));
