import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { i18n } from '../i18n';
import { opacity } from '../theme/tokens';

type Props = Omit<PressableProps, 'style' | 'onLongPress'> & {
  style?: StyleProp<ViewStyle>;
  onLongPress?(): void;
};

const HOLD = { name: 'longpress', label: i18n.t('menu.title') };

/** A screen reader offers a long press among its actions. */
const withHoldOffered = ({
  accessibilityActions = [],
  onAccessibilityAction,
  onLongPress,
}: Props): PressableProps => ({
  accessibilityActions: [...accessibilityActions, HOLD],
  onAccessibilityAction: event =>
    event.nativeEvent.actionName === HOLD.name
      ? onLongPress?.()
      : onAccessibilityAction?.(event),
});

/** The one pressable: it always has a role, and shows that it was pressed. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      {...(props.onLongPress && withHoldOffered(props))}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
