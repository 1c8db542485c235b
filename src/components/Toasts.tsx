import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOAST_LIFE_MS } from '../config/limits';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeFailure } from '../i18n/describe';
import { toastExpired, type Toast } from '../redux/features/toasts/toastsSlice';
import { font, motion, radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { CircleAlert, CircleCheck, MessageCircle } from './icons';

const LOWEST_FLOOR = 68;
const READING_MS_PER_LETTER = 50;

function ToastCard({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const [text] = useState(() => {
    if ('botSays' in toast) return toast.botSays;
    return 'failure' in toast
      ? describeFailure(t, toast.failure)
      : t(`toast.${toast.success}`);
  });
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(toastExpired(toast.id)),
      Math.max(TOAST_LIFE_MS, text.length * READING_MS_PER_LETTER),
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast.id, text]);
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(motion.inMs)}
      style={styles.card}
    >
      {'failure' in toast && (
        <CircleAlert size={18} color={colors.toastDanger} />
      )}
      {'success' in toast && (
        <CircleCheck size={18} color={colors.toastSuccess} />
      )}
      {'botSays' in toast && <MessageCircle size={18} color={colors.onToast} />}
      <Text style={styles.text}>{text}</Text>
    </Animated.View>
  );
}

export function Toasts() {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { shown, floor } = useStoreSelector(state => state.toasts);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.stack,
        {
          marginBottom: bottom + Math.max(floor, LOWEST_FLOOR),
          marginLeft: left,
          marginRight: right,
        },
      ]}
    >
      {shown.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles(colors => ({
  stack: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 16,
    gap: 8,
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.medium,
    backgroundColor: colors.toast,
  },
  text: {
    ...type.body,
    flex: 1,
    fontFamily: font.medium,
    color: colors.onToast,
  },
}));
