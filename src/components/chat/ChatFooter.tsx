import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastFloor } from '../../hooks/useToastFloor';
import { themedStyles } from '../../theme/useTheme';

/** Holds the composer, and keeps toasts above it however tall it grows. */
export function ChatFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onLayout={useToastFloor()}
      style={[styles.footer, { paddingBottom: bottom }]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // On a small phone with the keyboard up, its lists give way so that the input stays.
  footer: { flexShrink: 1, backgroundColor: colors.surface },
}));
