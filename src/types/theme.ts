/** The eight colours a theme is made from, in the order that its link holds them. */
export const SLOTS = [
  'primary',
  'onPrimary',
  'background',
  'surface',
  'bubbleOut',
  'bubbleIn',
  'text',
  'accent',
] as const;
export type Slot = (typeof SLOTS)[number];

export type Palette = Record<Slot, string>;

export interface NamedPalette {
  name: string;
  colors: Palette;
}

export interface SavedTheme extends NamedPalette {
  id: string;
  /** Epoch milliseconds. */
  createdAt: number;
}
