import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, centred, radius } from '../theme/tokens';
import type { Icon } from './icons';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  color: string;
  size: number;
  onPress(): void;
  isDisabled?: boolean;
  discStyle?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Glyph,
  label,
  color,
  size,
  onPress,
  isDisabled,
  discStyle,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.target}
    >
      <View style={[styles.disc, discStyle]}>
        <Glyph color={color} size={size} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { ...centred, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disc: { ...centred, width: 40, height: 40, borderRadius: radius.full },
});
