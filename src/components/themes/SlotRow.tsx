import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { findClash } from '../../theme/contrast';
import {
  MIN_TOUCH_SIZE,
  gutter,
  radius,
  roomy,
  type,
  wrappingRow,
} from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Palette, Slot } from '../../types/theme';
import { readHex } from '../../utils/themes/form';
import { ErrorText } from '../ErrorText';
import { useFieldStyles } from '../Field';
import { TriangleAlert } from '../icons';
import { Note } from '../Note';
import { Touchable } from '../Touchable';

interface Props {
  slot: Slot;
  palette: Palette;
  typed: string;
  /** Shows a fault even while the field is being typed in. */
  isChecked: boolean;
  onChange(text: string): void;
  onPick(): void;
}

const WIDEST_HEX = `#${'D'.repeat(6)}`;

export function SlotRow({
  slot,
  palette,
  typed,
  isChecked,
  onChange,
  onPick,
}: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'themes' });
  const styles = useStyles();
  const field = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const name = t(`slots.${slot}`);
  const hex = readHex(typed);
  const isRefused = !hex && (isChecked || !isFocused);
  const clash = findClash(palette, slot);
  return (
    <View style={styles.slot}>
      <View style={styles.line}>
        <Touchable
          aria-label={t('pick', { name })}
          onPress={onPick}
          style={[styles.row, styles.wide]}
        >
          <View style={[styles.swatch, { backgroundColor: palette[slot] }]} />
          <Text style={[styles.name, styles.wide]}>{name}</Text>
        </Touchable>
        <View>
          {/* Gives the field its width at any text size. */}
          <Text aria-hidden style={[styles.hex, styles.gauge]}>
            {WIDEST_HEX}
          </Text>
          <TextInput
            aria-label={name}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            cursorColor={colors.icon}
            value={typed}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              if (hex) onChange(hex);
            }}
            style={[
              styles.hex,
              StyleSheet.absoluteFill,
              isRefused ? field.refused : isFocused && field.focused,
            ]}
          />
        </View>
      </View>
      {isRefused && <ErrorText>{t('badHex')}</ErrorText>}
      {!isRefused && clash && (
        <Note icon={TriangleAlert}>
          {t('lowContrast', {
            ground: t(`slots.${clash.ground}`),
            // Rounded down, so that a near miss does not look like a pass.
            ratio: Math.floor(clash.ratio * 10) / 10,
          })}
        </Note>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  slot: {
    gap: 4,
    paddingHorizontal: gutter.settings,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  line: { ...wrappingRow, columnGap: 12 },
  wide: roomy,
  gauge: { opacity: 0, paddingHorizontal: 12 },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  name: { ...type.label, color: colors.text },
  hex: {
    ...type.message,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
    color: colors.text,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
}));
