import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useHoldToRecord } from '../../hooks/useHoldToRecord';
import { recordingEnded } from '../../redux/features/sound/recordingSlice';
import { MIN_TOUCH_SIZE, centred, gutter, radius } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Mic, SendHorizontal, Trash } from '../icons';
import { PermissionPrompt } from '../PermissionPrompt';
import { Touchable } from '../Touchable';
import { RecordingCard } from './RecordingCard';

interface Props {
  chatId: number;
  replyToId?: number;
}

const DISC_SIZE = 58;

/** The microphone button. While it records, its card covers the rest of the row. */
export function VoiceRecorder({ chatId, replyToId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const { startedAt, isHandsFree, ending } =
    useStoreSelector(({ recording }) =>
      recording?.chatId === chatId ? recording : undefined,
    ) ?? {};
  const { gesture, slide, willCancel, setWidth, startHandsFree } =
    useHoldToRecord(chatId, replyToId, isHandsFree);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: slide.get() }],
  }));

  const isLive = startedAt !== undefined && !ending;
  const sends = isLive && isHandsFree;
  const press = sends
    ? () => dispatch(recordingEnded({ chatId, ending: 'send' }))
    : startHandsFree;
  const label = t(sends ? 'composer.send' : 'recorder.record');
  const HeldGlyph = willCancel ? Trash : Mic;
  const Glyph = sends ? SendHorizontal : HeldGlyph;
  return (
    <>
      {isLive && (
        <RecordingCard
          startedAt={startedAt}
          willCancel={willCancel}
          slide={slide}
          onWidth={width => setWidth(width + 2 * gutter.composer)}
          onCancel={
            isHandsFree
              ? () => dispatch(recordingEnded({ chatId, ending: 'cancel' }))
              : undefined
          }
        />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={centred}>
          <Touchable
            aria-label={label}
            accessibilityHint={sends ? undefined : t('recorder.hint')}
            accessibilityActions={[{ name: 'activate', label }]}
            onAccessibilityAction={press}
            onAccessibilityTap={press}
            onPress={press}
            style={styles.button}
          >
            {!isLive && <Mic size={22} color={colors.icon} />}
          </Touchable>
          {isLive && (
            <Animated.View
              style={[styles.disc, willCancel && styles.doomed, following]}
            >
              <Glyph size={22} color={colors.onPrimary} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <PermissionPrompt name="microphone" />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  button: { ...centred, width: MIN_TOUCH_SIZE, height: 48 },
  disc: {
    ...centred,
    position: 'absolute',
    pointerEvents: 'none',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  doomed: { backgroundColor: colors.danger },
}));
