import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useCountdown } from '../../hooks/useCountdown';
import { describeFailure } from '../../i18n/describe';
import { selectDelivery } from '../../redux/features/chats/chatsSelectors';
import { retrySend } from '../../redux/features/history/messageThunks';
import { type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { formatClock } from '../../utils/time';
import { DeliveryMark } from '../DeliveryMark';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { RotateCw } from '../icons';
import { Countdown } from '../secretChat/Countdown';

function SendFailure({
  message,
  failure,
}: {
  message: Message;
  failure: NonNullable<Message['sendFailure']>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const mustWait = useCountdown(failure.retryAt) > 0;
  return (
    <View style={styles.failure}>
      <ErrorText style={styles.reason}>
        {t('chat.notSent', { reason: describeFailure(t, failure) })}
      </ErrorText>
      {failure.canRetry && (
        <IconButton
          icon={RotateCw}
          label={t('chat.retry')}
          color={mustWait ? colors.outline : colors.icon}
          size={18}
          isDisabled={mustWait}
          onPress={() => dispatch(retrySend(message))}
          discStyle={styles.retry}
        />
      )}
    </View>
  );
}

export function MessageFooter({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const delivery = useStoreSelector(state => selectDelivery(state, message));
  const uses24HourClock = useStoreSelector(
    state => state.device.uses24HourClock,
  );
  if (message.sendFailure)
    return <SendFailure message={message} failure={message.sendFailure} />;
  return (
    <View style={styles.footer}>
      {message.timer?.seconds ? (
        <Countdown chatId={message.chatId} id={message.id} {...message.timer} />
      ) : null}
      {message.isEdited && <Text style={styles.note}>{t('chat.edited')}</Text>}
      <Text style={styles.note}>
        {formatClock(message.date, uses24HourClock)}
      </Text>
      {delivery && <DeliveryMark delivery={delivery} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: 2,
    paddingHorizontal: 4,
  },
  note: { ...type.time, color: colors.muted },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '83%',
    marginTop: 4,
  },
  reason: { ...type.caption, flexShrink: 1, textAlign: 'right' },
  retry: { backgroundColor: colors.tint },
}));
