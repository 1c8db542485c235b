import { Children, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { centred, font, radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import type { Icon } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  onPress(): void;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export function Tile({
  icon: Glyph,
  label,
  onPress,
  isDanger,
  isDisabled,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = isDanger ? colors.danger : colors.icon;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.square, isDisabled && styles.disabled]}>
        <Glyph size={22} color={isDisabled ? colors.outline : ink} />
      </View>
      <Text
        style={[
          styles.label,
          isDanger && styles.danger,
          isDisabled && styles.muted,
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TileRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (Children.toArray(children).length === 0) return null;
  return <View style={styles.row}>{children}</View>;
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 16,
    columnGap: 8,
    marginHorizontal: -7,
  },
  tile: { alignItems: 'center', gap: 6, minWidth: 64 },
  square: {
    ...centred,
    width: 52,
    height: 52,
    borderRadius: radius.large,
    backgroundColor: colors.tint,
  },
  disabled: { backgroundColor: colors.field },
  label: { ...type.caption, fontFamily: font.medium, color: colors.text },
  danger: { color: colors.danger },
  muted: { color: colors.muted },
}));
