import { Text, type StyleProp, type TextStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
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
  useAnnouncement(children);
  return (
    <Text role="alert" style={[styles.error, style]}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  error: { ...type.preview, color: colors.danger },
}));
