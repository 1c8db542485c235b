import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useStoreSelector } from '../hooks/store';
import { selectActiveTheme } from '../redux/features/themes/themesSlice';
import { isDark } from '../theme/contrast';
import { builtInPalettes } from '../theme/palettes';
import { Themed } from '../theme/Themed';

/** Colours the app, and tells the system so that its keyboard and bars match. */
export function ChosenTheme({ children }: { children: ReactNode }) {
  const appearance = useStoreSelector(state => state.settings.appearance);
  const custom = useStoreSelector(selectActiveTheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette =
    custom?.colors ??
    builtInPalettes[appearance === 'system' ? systemScheme : appearance];
  const scheme = isDark(palette.surface) ? 'dark' : 'light';
  const imposed = !custom && appearance === 'system' ? 'auto' : scheme;

  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(imposed);
  }, [imposed]);
  // React Native styles Android's buttons only as the app starts.
  useEffect(() => {
    NavigationBar.setBarStyle(
      scheme === 'dark' ? 'light-content' : 'dark-content',
    );
  }, [scheme]);

  return <Themed palette={palette}>{children}</Themed>;
}
