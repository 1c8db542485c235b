import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import type { Palette } from '../types/theme';
import { buildTheme, type Ground } from './buildTheme';
import { ThemeContext, useTheme } from './useTheme';

// Style sheets are kept by theme, so every chat must get the same one.
const themeOf = weakMapMemoize(buildTheme);

interface Props {
  /** Without one, that of the surroundings. */
  palette?: Palette;
  ground?: Ground;
  children: ReactNode;
}

export function Themed({ palette, ground, children }: Props) {
  const inherited = useTheme().palette;
  const theme = themeOf(palette ?? inherited, ground);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
