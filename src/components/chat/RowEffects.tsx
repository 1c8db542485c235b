// What is drawn behind a row while it flashes, and beside it while it is swiped.
import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FLASH_MS } from '../../config/limits';
import { REPLY_TRAVEL, type Swipe } from '../../hooks/useSwipeToReply';
import { centred, radius } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Destination } from '../../types/message';
import { Reply } from '../icons';

const DISC_SIZE = 32;
// Stays bright while the list glides. A fade is not the kind of motion that people turn off.
const FADE = {
  duration: FLASH_MS,
  easing: Easing.poly(4),
  reduceMotion: ReduceMotion.Never,
};

export function Flash({ jump }: { jump: Destination }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(1);
    opacity.set(withTiming(0, FADE));
  }, [opacity, jump]);
  return <Animated.View testID="flash" style={[styles.flash, fading]} />;
}

export function ReplyDisc({ travel }: Swipe) {
  const styles = useStyles();
  const { colors } = useTheme();
  const growing = useAnimatedStyle(() => {
    const progress = Math.min(travel.get() / REPLY_TRAVEL, 1);
    // It lights up at the point where letting go replies.
    return {
      opacity: progress < 1 ? progress / 2 : 1,
      transform: [{ scale: progress }],
    };
  });
  return (
    <Animated.View style={[styles.disc, growing]}>
      <Reply size={16} color={colors.onPrimary} />
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  flash: { position: 'absolute', inset: 0, backgroundColor: colors.flash },
  disc: {
    ...centred,
    position: 'absolute',
    top: '50%',
    left: -DISC_SIZE,
    width: DISC_SIZE,
    height: DISC_SIZE,
    // Level with the bubble, which has the time under it.
    marginTop: -DISC_SIZE / 2 - 8,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
