import { StyleSheet, Text, View } from 'react-native';
import { type } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { Icon } from './icons';

interface Props {
  icon: Icon;
  children: string;
  tone?: 'muted' | 'text' | 'danger' | 'success';
}

/** A line of small print with an icon before it. */
export function Note({ icon: Glyph, children, tone = 'muted' }: Props) {
  const color = useTheme().colors[tone];
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Glyph size={16} color={color} />
      </View>
      <Text style={[styles.text, { color }]}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 1 },
  text: { ...type.preview, flex: 1 },
});
