import type { Palette } from '../types/theme';

export const dayPalette: Palette = {
  primary: '#DB2061',
  onPrimary: '#FFFFFF',
  background: '#F8F8F8',
  surface: '#FFFFFF',
  bubbleOut: '#DB2061',
  bubbleIn: '#EAEEF3',
  text: '#10182B',
  accent: '#D1195A',
};

export const nightPalette: Palette = {
  primary: '#FF4E8C',
  onPrimary: '#0A0A0A',
  background: '#000000',
  surface: '#111111',
  bubbleOut: '#CC3E70',
  bubbleIn: '#1E1E1E',
  text: '#FFFFFF',
  accent: '#FF7FA8',
};

export const builtInPalettes = { light: dayPalette, dark: nightPalette };

/** Telegram's own four, so that a key's picture looks the same in every app. */
export const keyShades = ['#FFFFFF', '#D5E6F3', '#2D5775', '#2F99C9'];
