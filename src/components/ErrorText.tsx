import { useEffect, useEffectEvent } from 'react';
import {
  AccessibilityInfo,
  Text,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

export function ErrorText({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<TextStyle>;
}) {
  const styles = useStyles();
  // Once, when it appears: a countdown would otherwise talk every second.
  const announce = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(children),
  );
  useEffect(() => announce(), []);
  return (
    <Text role="alert" style={[styles.error, style]}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  error: { ...type.preview, color: colors.danger },
}));
