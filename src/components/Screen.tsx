import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../theme/useTheme';

/** A plain screen. The bottom inset is left to its content, which scrolls under it. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      // Clears the controls of an iPad's window too.
      cornerAdaptation="vertical"
      style={styles.screen}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
}));
