import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { gutter, radius, type, wrappingRow } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Palette, Slot } from '../../types/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ThemePreview } from './ThemePreview';

interface Props {
  slot: Slot;
  palette: Palette;
  onChange(hex: string): void;
  onClose(): void;
}

function Picker({ slot, palette, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Given each new colour back, the picker would lose its hue on reaching grey.
  const [first] = useState(palette[slot]);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.head}>
        <View style={styles.names}>
          <Text role="heading" style={styles.title}>
            {t(`themes.slots.${slot}`)}
          </Text>
          <Text style={styles.hex}>{palette[slot]}</Text>
        </View>
        <Button kind="link" label={t('common.done')} onPress={onClose} />
      </View>
      <ColorPicker
        boundedThumb
        value={first}
        thumbSize={28}
        sliderThickness={32}
        onChangeJS={({ hex }) => onChange(hex.toUpperCase())}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel={t('themes.shade')} style={styles.shades} />
        <HueSlider accessibilityLabel={t('themes.hue')} style={styles.hues} />
      </ColorPicker>
      <ThemePreview palette={palette} />
    </ScrollView>
  );
}

export function ColourSheet({
  isOpen,
  ...picker
}: Props & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} label={t('themes.picker')} onClose={picker.onClose}>
      <Picker key={picker.slot} {...picker} />
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  content: { paddingHorizontal: gutter.settings, paddingBottom: 16 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { ...wrappingRow, flex: 1, columnGap: 10 },
  title: { ...type.title, flexShrink: 1, color: colors.text },
  hex: {
    ...type.body,
    color: colors.muted,
    fontVariant: ['tabular-nums'],
  },
  picker: { gap: 14, marginTop: 4, marginBottom: 16 },
  shades: { height: 150, borderRadius: radius.large },
  hues: { borderRadius: radius.large },
}));
