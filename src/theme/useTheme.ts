import { createContext, useContext } from 'react';
import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { buildTheme, type Colors, type Theme } from './buildTheme';
import { dayPalette } from './palettes';

export const ThemeContext = createContext(buildTheme(dayPalette));

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for a style sheet that is built once per theme. */
export function themedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (colors: Colors) => Styles) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) {
      sheet = StyleSheet.create(build(theme.colors));
      sheets.set(theme, sheet);
    }
    return sheet;
  };
}
