import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLingering } from '../hooks/useLingering';
import { motion, radius } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface Props {
  isOpen: boolean;
  label: string;
  onClose(): void;
  /** A fixed height, for content that changes while it is open. */
  size?: 'medium' | 'tall';
  children: ReactNode;
}

const RISE = 64;

/** A chat holds several, so a closed one mounts nothing. */
export function Sheet(props: Props) {
  return useLingering(props.isOpen, motion.outMs) && <ShownSheet {...props} />;
}

function ShownSheet({ isOpen, label, onClose, size, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const presence = useSharedValue(0);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    presence.set(
      withTiming(isOpen ? 1 : 0, {
        duration: isOpen ? motion.inMs : motion.outMs,
      }),
    );
  }, [isOpen, presence]);
  const navigation = useNavigation();
  // A tapped alert opens its chat at any time, and a sheet would stay on top of it.
  useEffect(
    () => (isOpen ? navigation.addListener('blur', onClose) : undefined),
    [navigation, isOpen, onClose],
  );
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() }));
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - presence.get()) * RISE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, !isOpen && styles.leaving, fade]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.stage}
        >
          <Touchable
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[
              styles.sheet,
              size && styles[size],
              { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
              rise,
            ]}
          >
            <View style={styles.handle} />
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  leaving: { pointerEvents: 'none' },
  sheet: {
    maxHeight: '82%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    // On true black the scrim alone leaves no edge.
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  medium: { height: 520 },
  tall: { height: '82%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
}));
