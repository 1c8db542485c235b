import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStoreSelector } from '../hooks/store';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { RootStack } from './RootStack';

export function Navigation({ onStarted }: { onStarted?(): void }) {
  const { isDark, colors } = useTheme();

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
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
