import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useCountdown } from '../../hooks/useCountdown';
import { describeTimer } from '../../i18n/describe';
import {
  isWithin,
  selectWindow,
} from '../../redux/features/history/historySelectors';
import { font, type } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { MessageRef, MessageTimer } from '../../types/message';
import { roundToSpan } from '../../utils/time';
import { Flame, Timer } from '../icons';

/** A message's lifetime, which runs down once it has been read. TDLib does the deleting. */
export function Countdown({
  chatId,
  id,
  seconds,
  endsAt,
}: MessageRef & MessageTimer) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffScreen = useStoreSelector(state => {
    const visible = selectWindow(state, chatId)?.visible;
    return visible && !isWithin(visible, id);
  });
  const left = useCountdown(endsAt, {
    round: roundToSpan,
    isPaused: isOffScreen,
  });
  const time = describeTimer(t, endsAt ? Math.max(left, 1) : seconds);
  const Glyph = endsAt ? Flame : Timer;
  const color = endsAt ? colors.accent : colors.muted;
  return (
    <View
      accessible
      role="timer"
      aria-label={t(endsAt ? 'timer.running' : 'timer.waiting', { time })}
      style={styles.countdown}
    >
      <Glyph size={12} color={color} />
      <Text style={[styles.time, { color }]}>{time}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: 2,
  },
  time: {
    ...type.time,
    fontFamily: font.semibold,
    fontVariant: ['tabular-nums'],
  },
});
