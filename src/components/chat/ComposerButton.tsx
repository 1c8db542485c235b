import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import type { Icon } from '../icons';

/** A bare icon, level with the first line of the input. */
export function ComposerButton(props: {
  icon: Icon;
  label: string;
  onPress(): void;
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.slot}>
      <IconButton {...props} color={colors.icon} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { marginHorizontal: -4, paddingVertical: 2 },
});
