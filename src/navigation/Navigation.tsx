import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStoreSelector } from '../hooks/store';
import { useTheme } from '../theme/useTheme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function Navigation({ onStarted }: { onStarted?(): void }) {
  const { isDark, colors } = useTheme();
  const isSignedIn = useStoreSelector(
    state => state.auth.step.name === 'ready',
  );
  const hasStarted = useStoreSelector(
    state => state.auth.step.name !== 'starting',
  );
  useEffect(() => {
    if (hasStarted) onStarted?.();
  }, [hasStarted, onStarted]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.surface,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {isSignedIn ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
