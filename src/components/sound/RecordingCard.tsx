import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { onTick } from '../../utils/clock';
import { formatPlayTime } from '../../utils/time';
import { Button } from '../Button';
import { ChevronLeft } from '../icons';

interface Props {
  startedAt: number;
  slide: SharedValue<number>;
  willCancel: boolean;
  onWidth(width: number): void;
  /** Offers a button in place of the slide. */
  onCancel?(): void;
}

/** The hint has gone by the time the disc covers it. */
const FADE_TRAVEL = 50;

export function RecordingCard({
  startedAt,
  slide,
  willCancel,
  onWidth,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [seconds, setSeconds] = useState(0);
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1.15, { duration: 600 }), -1, true));
    return onTick(() =>
      setSeconds(Math.floor((Date.now() - startedAt) / 1000)),
    );
  }, [scale, startedAt]);
  const pulsing = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const fading = useAnimatedStyle(() => ({
    opacity: Math.max(1 + slide.get() / FADE_TRAVEL, 0),
  }));
  useAnnouncement(t('recorder.recording'));

  return (
    <View
      onLayout={event => onWidth(event.nativeEvent.layout.width)}
      style={styles.card}
    >
      <Animated.View style={[styles.dot, pulsing]} />
      <Text role="timer" style={styles.time}>
        {formatPlayTime(seconds)}
      </Text>
      {willCancel ? (
        <Text style={styles.warning}>{t('recorder.release')}</Text>
      ) : (
        <Animated.View style={[styles.hint, fading]}>
          {onCancel ? (
            <Button kind="link" label={t('common.cancel')} onPress={onCancel} />
          ) : (
            <>
              <ChevronLeft size={16} color={colors.muted} />
              <Text style={styles.words}>{t('recorder.slide')}</Text>
            </>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radius.sheet,
    backgroundColor: colors.field,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
  time: {
    ...type.largeTitle,
    flexGrow: 1,
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
  hint: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    marginRight: 48,
  },
  words: { ...type.preview, flexShrink: 1, color: colors.muted },
  warning: {
    ...type.section,
    maxWidth: 80,
    textAlign: 'right',
    color: colors.danger,
  },
}));
