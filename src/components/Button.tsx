import { ActivityIndicator, Text } from 'react-native';
import { MIN_TOUCH_SIZE, opacity, radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'danger' | 'link';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  isBusy,
  isDisabled,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inks = {
    primary: colors.onPrimary,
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
        isBusy && styles.busy,
        isDisabled && kind !== 'link' && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Text
          style={[styles.label, kind === 'link' && styles.linkLabel, { color }]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.field },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  busy: { opacity: opacity.busy },
  disabled: { backgroundColor: colors.field },
  label: { ...type.button, textAlign: 'center' },
  linkLabel: { ...type.name, fontVariant: ['tabular-nums'] },
}));
