import { transparentize } from 'color2k';
import type { Palette } from '../types/theme';
import {
  BLACK,
  ICON_CONTRAST,
  WHITE,
  blend,
  isDark,
  legible,
  readsOn,
  starkOn,
} from './contrast';

const RED = '#EF4444';
const GREEN = '#22C55E';
/** Text that has to be changed gets this much, which leaves room for muted text. */
const AMPLE_CONTRAST = 9;

/** Messages lie on the background, and everything else on the surface. */
export type Ground = 'surface' | 'background';

/**
 * Derives every other colour from the palette. Fills stay as chosen and inks give
 * way, so that no palette can hide the words that lead back to another.
 */
export function buildTheme(palette: Palette, ground: Ground = 'surface') {
  const { primary, bubbleOut, bubbleIn } = palette;
  const base = palette[ground];
  const text = readsOn(palette.text, base)
    ? palette.text
    : legible(palette.text, [base], starkOn(base), AMPLE_CONTRAST);
  // No one ink reads on both a dark and a pale ground, so the main one stands for both.
  const [surface, background] = [palette.surface, palette.background].map(
    fill => (readsOn(text, fill) ? fill : base),
  );
  const grounds = [surface, background, bubbleIn].filter(fill =>
    readsOn(text, fill),
  );
  const inkOn = (bubble: string) =>
    [palette.text, palette.onPrimary].find(ink => readsOn(ink, bubble)) ??
    starkOn(bubble);
  const divider = blend(surface, text, 12);
  const onBubbleOut = inkOn(bubbleOut);
  const fillIn = legible(primary, [bubbleIn], starkOn(bubbleIn), ICON_CONTRAST);

  return {
    palette,
    isDark: isDark(surface),
    isPrimaryDark: isDark(primary),
    colors: {
      primary,
      background,
      surface,
      bubbleOut,
      bubbleIn,
      text,
      onPrimary: legible(palette.onPrimary, [primary]),
      accent: legible(palette.accent, [surface, background], text),
      icon: legible(primary, [surface, background], text, ICON_CONTRAST),
      onBubbleOut,
      onBubbleIn: inkOn(bubbleIn),
      fillIn,
      onFillIn: legible(palette.onPrimary, [fillIn]),
      linkIn: legible(palette.accent, [bubbleIn]),
      muted: legible(blend(surface, text, 70), grounds, text),
      danger: legible(RED, grounds, text),
      success: legible(GREEN, grounds, text),
      field: blend(surface, text, 6),
      divider,
      onDivider: legible(text, [divider]),
      outline: blend(surface, text, 50),
      tint: blend(surface, primary, 12),
      quoteOut: blend(bubbleOut, starkOn(onBubbleOut), 18),
      veil: transparentize(text, 0.82),
      flash: transparentize(primary, 0.82),
      match: '#FCD34D',
      currentMatch: '#F59E0B',
      onMatch: BLACK,
      scrim: transparentize(BLACK, 0.5),
      shadow: transparentize(BLACK, 0.82),
      mediaVeil: transparentize(BLACK, 0.4),
      uploadVeil: transparentize(BLACK, 0.58),
      mediaButton: transparentize(WHITE, 0.85),
      onMedia: WHITE,
      toast: '#26262B',
      onToast: WHITE,
      toastSuccess: GREEN,
      toastDanger: RED,
    },
  };
}

export type Theme = ReturnType<typeof buildTheme>;
export type Colors = Theme['colors'];
