import { ScrollView, Text, View } from 'react-native';
import { MIN_TOUCH_SIZE, centred, font, radius, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  chosen?: Value;
  nameOf(value: Value): string;
  onChoose(value: Value): void;
  /** Lets a second tap undo the choice. */
  onClear?(): void;
  /** Draws one joined bar, for the choice that the others depend on. */
  isMain?: boolean;
}

export function Choices<Value extends string>({
  label,
  values,
  chosen,
  nameOf,
  onChoose,
  onClear,
  isMain,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.strip, isMain && styles.bar]}
      contentContainerStyle={[styles.row, isMain && styles.inBar]}
    >
      {values.map(value => {
        const isChosen = value === chosen;
        const name = nameOf(value);
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={isChosen}
            onPress={isChosen ? onClear : () => onChoose(value)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                !isMain && styles.chip,
                isChosen && (isMain ? styles.chosenMain : styles.chosenChip),
              ]}
            >
              <Text
                style={[
                  styles.name,
                  isMain && styles.mainName,
                  isChosen && (isMain ? styles.onMain : styles.onChip),
                ]}
              >
                {name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  // Large text scrolls sideways, since wrapping would push the answer off the screen.
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: 4 },
  inBar: { paddingHorizontal: 4 },
  bar: {
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  pill: {
    ...centred,
    flexGrow: 1,
    paddingHorizontal: 3,
    borderRadius: radius.full,
  },
  chip: { marginVertical: 1, borderWidth: 1, borderColor: colors.divider },
  chosenChip: { borderColor: colors.icon, backgroundColor: colors.tint },
  chosenMain: { backgroundColor: colors.primary },
  name: { ...type.preview, fontFamily: font.medium, color: colors.muted },
  mainName: { ...type.body, fontFamily: font.semibold },
  onChip: { color: colors.text },
  onMain: { color: colors.onPrimary },
}));
