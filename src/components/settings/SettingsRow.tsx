import { StyleSheet, Text, View } from 'react-native';
import { gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { ChevronRight, type Icon } from '../icons';
import { Touchable } from '../Touchable';

interface Props {
  icon?: Icon;
  label: string;
  onPress(): void;
  /** Explains a switch. Any other row with one leads to another screen. */
  summary?: string;
  /** Makes the row one of a set of choices. */
  isChosen?: boolean;
  /** Makes the row a switch. */
  isOn?: boolean;
  isDanger?: boolean;
  hasDivider?: boolean;
}

export function SettingsRow({
  icon: Glyph,
  label,
  onPress,
  summary,
  isChosen,
  isOn,
  isDanger,
  hasDivider,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDanger ? colors.danger : colors.text;
  const isChoice = isChosen !== undefined;
  const isSwitch = isOn !== undefined;
  const roleOfControl = isSwitch ? 'switch' : 'radio';
  return (
    <Touchable
      role={isChoice || isSwitch ? roleOfControl : 'button'}
      aria-checked={isChosen ?? isOn}
      aria-label={label}
      accessibilityHint={summary}
      onPress={onPress}
      style={styles.row}
    >
      {Glyph && (
        <View style={styles.icon}>
          <Glyph size={20} color={color} />
        </View>
      )}
      <View style={[styles.body, hasDivider && styles.divider]}>
        <View style={styles.words}>
          <Text style={[type.label, { color }]}>{label}</Text>
          {summary !== undefined && (
            <Text
              numberOfLines={isSwitch ? undefined : 1}
              style={styles.summary}
            >
              {summary}
            </Text>
          )}
        </View>
        {summary !== undefined && !isSwitch && (
          <ChevronRight size={20} color={colors.outline} />
        )}
        {isSwitch && (
          <View style={[styles.track, isOn && styles.on]}>
            <View style={[styles.knob, isOn && styles.onKnob]} />
          </View>
        )}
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
  words: { flex: 1 },
  summary: { ...type.caption, color: colors.muted },
  track: {
    width: 46,
    marginLeft: 16,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  onKnob: { backgroundColor: colors.onPrimary },
  radio: {
    width: 22,
    height: 22,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.icon },
  dot: { flex: 1, borderRadius: radius.full, backgroundColor: colors.icon },
}));
