import { getContrast, mix, toHex } from 'color2k';
import type { Palette, Slot } from '../types/theme';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
const TEXT_CONTRAST = 4.5;
export const ICON_CONTRAST = 3;

export const blend = (ground: string, ink: string, percent: number) =>
  toHex(mix(ground, ink, percent / 100)).toUpperCase();

export const isDark = (ground: string) =>
  getContrast(WHITE, ground) > getContrast(BLACK, ground);

export const readsOn = (ink: string, ground: string, least = TEXT_CONTRAST) =>
  getContrast(ink, ground) >= least;

/** One of white and black reads on every colour. */
export const starkOn = (ground: string) => (isDark(ground) ? WHITE : BLACK);

/** Moves an ink toward `limit`, no further than it takes to read on every ground. */
export function legible(
  ink: string,
  grounds: string[],
  limit = starkOn(grounds[0]),
  least = TEXT_CONTRAST,
) {
  for (let percent = 0; percent < 100; percent += 5) {
    const moved = blend(ink, limit, percent);
    if (grounds.every(ground => readsOn(moved, ground, least))) return moved;
  }
  return limit;
}

const DRAWN_ON: Partial<Record<Slot, Slot[]>> = {
  primary: ['surface'],
  onPrimary: ['primary'],
  text: ['surface', 'background', 'bubbleIn'],
  accent: ['surface', 'background', 'bubbleIn'],
};

/** The first slot that this one is drawn on and is hard to see on. */
export function findClash(palette: Palette, slot: Slot) {
  const least = slot === 'primary' ? ICON_CONTRAST : TEXT_CONTRAST;
  const ground = DRAWN_ON[slot]?.find(
    each => !readsOn(palette[slot], palette[each], least),
  );
  return (
    ground && { ground, ratio: getContrast(palette[slot], palette[ground]) }
  );
}
