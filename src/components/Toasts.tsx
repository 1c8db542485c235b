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
import { CircleAlert, CircleCheck } from './icons';

function ToastCard({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const [text] = useState(() =>
    'failure' in toast
      ? describeFailure(t, toast.failure)
      : t(`toast.${toast.success}`),
  );
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(toastExpired(toast.id)),
      TOAST_LIFE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast.id]);
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(motion.inMs)}
      style={styles.card}
    >
      {'failure' in toast ? (
        <CircleAlert size={18} color={colors.toastDanger} />
      ) : (
        <CircleCheck size={18} color={colors.toastSuccess} />
      )}
      <Text style={styles.text}>{text}</Text>
    </Animated.View>
  );
}

export function Toasts() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toasts = useStoreSelector(state => state.toasts);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.stack, { marginBottom: bottom }]}
    >
      {toasts.map(toast => (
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
    bottom: 84,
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
