import { StyleSheet, Text, View } from 'react-native';
import { gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Icon } from '../icons';
import { Touchable } from '../Touchable';

interface Props {
  icon: Icon;
  label: string;
  onPress(): void;
  /** Makes the row one of a set of choices. */
  isChosen?: boolean;
  isDanger?: boolean;
  hasDivider?: boolean;
}

export function SettingsRow({
  icon: Glyph,
  label,
  onPress,
  isChosen,
  isDanger,
  hasDivider,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDanger ? colors.danger : colors.text;
  const isChoice = isChosen !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChosen}
      aria-label={label}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Glyph size={20} color={color} />
      </View>
      <View style={[styles.body, hasDivider && styles.divider]}>
        <Text style={[styles.label, { color }]}>{label}</Text>
        {isChoice && (
          <View style={[styles.radio, isChosen && styles.chosen]}>
            {isChosen && <View style={styles.dot} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: gutter.settings,
  },
  icon: { width: 28, alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingVertical: 13,
    paddingRight: gutter.settings,
  },
  divider: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  label: { ...type.label, flex: 1 },
  radio: {
    width: 22,
    height: 22,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.primary },
  dot: { flex: 1, borderRadius: radius.full, backgroundColor: colors.primary },
}));
