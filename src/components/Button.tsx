import type { ReactNode } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  centred,
  opacity,
  radius,
  type,
} from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import type { Icon } from './icons';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'quiet' | 'danger' | 'link';
  icon?: Icon;
  /** In a `ButtonRow` it shares the width with one other or with several, or shows its icon alone. */
  size?: 'shared' | 'snug' | 'icon';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Glyph,
  size,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inks = {
    primary: colors.onPrimary,
    quiet: colors.text,
    danger: colors.danger,
    link: colors.accent,
  };
  const color = isDisabled ? colors.muted : inks[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[kind],
        size && styles[size],
        isBusy && styles.busy,
        isDisabled && kind !== 'link' && styles.disabled,
      ]}
    >
      {Glyph && <Glyph size={18} color={color} />}
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && size !== 'icon' && (
        <Text
          style={[
            styles.label,
            (size || kind === 'link') && styles.lightLabel,
            { color },
          ]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(colors => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: radius.full,
  },
  primary: { backgroundColor: colors.primary },
  quiet: { backgroundColor: colors.field },
  danger: { backgroundColor: colors.field },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  icon: { width: 46, minHeight: 46, paddingHorizontal: 0 },
  shared: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 46,
    paddingHorizontal: 12,
  },
  snug: { flexGrow: 1, minHeight: 46, paddingHorizontal: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  busy: { opacity: opacity.busy },
  disabled: { backgroundColor: colors.field },
  label: { ...type.button, flexShrink: 1, textAlign: 'center' },
  lightLabel: { ...type.name, fontVariant: ['tabular-nums'] },
}));
