import { useMemo, type ReactNode } from 'react';
import type { Palette } from '../types/theme';
import { buildTheme, type Ground } from './buildTheme';
import { ThemeContext, useTheme } from './useTheme';

interface Props {
  /** Without one, that of the surroundings. */
  palette?: Palette;
  ground?: Ground;
  children: ReactNode;
}

export function Themed({ palette, ground, children }: Props) {
  const inherited = useTheme().palette;
  const shown = palette ?? inherited;
  const theme = useMemo(() => buildTheme(shown, ground), [shown, ground]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
