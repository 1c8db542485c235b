import { getContrast, mix, toHex, transparentize } from 'color2k';
import type { Palette } from './palettes';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const RED = '#EF4444';
const GREEN = '#22C55E';
const TEXT_CONTRAST = 4.5;

const blend = (ground: string, ink: string, percent: number) =>
  toHex(mix(ground, ink, percent / 100));

/** Derives every other colour from the palette, so a new palette recolours every screen. */
export function buildTheme(palette: Palette) {
  const { primary, onPrimary, background, surface, bubbleOut, bubbleIn, text } =
    palette;

  const inkOn = (ground: string) =>
    [text, onPrimary, WHITE].find(
      ink => getContrast(ink, ground) >= TEXT_CONTRAST,
    ) ?? BLACK;

  /** Moves a colour toward the text colour until it reads on every ground. */
  function legible(colour: string, fromPercent = 0) {
    for (let percent = fromPercent; percent < 100; percent += 5) {
      const ink = blend(colour, text, percent);
      if (
        [surface, background, bubbleIn].every(
          ground => getContrast(ink, ground) >= TEXT_CONTRAST,
        )
      )
        return ink;
    }
    return text;
  }

  const isDark = (ground: string) =>
    getContrast(WHITE, ground) > getContrast(BLACK, ground);

  const onBubbleOut = inkOn(bubbleOut);

  return {
    isDark: isDark(background),
    isPrimaryDark: !isDark(onPrimary),
    colors: {
      ...palette,
      onBubbleOut,
      onBubbleIn: inkOn(bubbleIn),
      muted: legible(surface, 70),
      danger: legible(RED),
      success: legible(GREEN),
      field: blend(surface, text, 6),
      divider: blend(surface, text, 12),
      outline: blend(surface, text, 50),
      tint: blend(surface, primary, 12),
      quoteOut: blend(bubbleOut, isDark(onBubbleOut) ? WHITE : BLACK, 18),
      veil: transparentize(text, 0.82),
      flash: transparentize(primary, 0.76),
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
