// The lines of small print that stand between bubbles.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useMessageLine } from '../../hooks/useMessageLine';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { formatDay } from '../../utils/time';
import { Avatar } from '../Avatar';

export function DaySeparator({ date }: { date: number }) {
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

export function UnreadDivider() {
  const { t } = useTranslation();
  return (
    <Text role="heading" style={useStyles().unread}>
      {t('chat.unreadDivider')}
    </Text>
  );
}

export function Sender({ senderId }: { senderId: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useStoreSelector(state =>
    selectSenderName(state, senderId, 'fullName'),
  );
  return (
    <View style={styles.sender}>
      <Avatar peerId={senderId} name={name} size={20} />
      <Text numberOfLines={1} style={styles.senderName}>
        {name || t('common.deletedAccount')}
      </Text>
    </View>
  );
}

export function ServiceLine({
  message,
  onPress,
}: {
  message: Message;
  onPress?(): void;
}) {
  const { line } = useMessageLine(message, 'fullName');
  return (
    <Text
      role={onPress && 'link'}
      onPress={onPress}
      style={useStyles().service}
    >
      {line}
    </Text>
  );
}

const midline = { alignSelf: 'center', textAlign: 'center' } as const;

const useStyles = themedStyles(colors => ({
  day: {
    ...type.captionStrong,
    ...midline,
    paddingVertical: 12,
    color: colors.muted,
  },
  unread: {
    ...type.captionStrong,
    alignSelf: 'stretch',
    marginHorizontal: -gutter.chat,
    marginTop: 4,
    marginBottom: 8,
    paddingVertical: 6,
    textAlign: 'center',
    color: colors.text,
    backgroundColor: colors.tint,
  },
  service: {
    ...type.caption,
    ...midline,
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
