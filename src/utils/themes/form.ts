// What makes a theme valid, for the editor, for links and for what is stored.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  THEME_NAME_MAX_LENGTH,
  THEME_NAME_MAX_UNITS,
} from '../../config/limits';
import {
  SLOTS,
  type NamedPalette,
  type Palette,
  type Slot,
} from '../../types/theme';

const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** As #RRGGBB. Takes 3 or 6 digits in any case, with or without # and spaces. */
export function readHex(typed: string) {
  const digits = /^#?((?:[\dA-F]{3}){1,2})$/.exec(
    typed.replace(/\s/g, '').toUpperCase(),
  )?.[1];
  return (
    digits && `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`
  );
}

const tidyName = (typed: string) =>
  typed
    .replace(DIRECTION_CONTROLS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export function findNameProblem(
  typed: string,
): 'missing' | 'tooLong' | undefined {
  const name = tidyName(typed);
  if (!/[^\s\p{Cf}]/u.test(name)) return 'missing';
  return name.length > THEME_NAME_MAX_UNITS ||
    countGraphemes(name) > THEME_NAME_MAX_LENGTH
    ? 'tooLong'
    : undefined;
}

export const mapSlots = (colourOf: (slot: Slot, index: number) => string) =>
  Object.fromEntries(
    SLOTS.map((slot, index) => [slot, colourOf(slot, index)]),
  ) as Palette;

/** The theme in its clean form, or nothing if any part is invalid. */
export function readTheme(typed: NamedPalette): NamedPalette | undefined {
  const colors = mapSlots(slot => readHex(typed.colors[slot]) ?? '');
  return findNameProblem(typed.name) || SLOTS.some(slot => !colors[slot])
    ? undefined
    : { name: tidyName(typed.name), colors };
}

function numbered(stem: string, number: number) {
  const letters = [...splitGraphemes(stem)];
  const name = () => `${letters.join('').trimEnd()} (${number})`;
  while (findNameProblem(name())) letters.pop();
  return name();
}

/** A taken name gets " (2)", then " (3)", and is cut to make room. */
export function uniqueName(name: string, takenNames: string[]) {
  const taken = new Set(takenNames.map(each => each.toLowerCase()));
  const isTaken = (each: string) => taken.has(each.toLowerCase());
  // In "Summer (2026)" the number is part of the name.
  const bare = name.replace(/ \(\d+\)$/, '');
  const stem = isTaken(bare) ? bare : name;
  let unique = name;
  for (let number = 2; isTaken(unique); number++)
    unique = numbered(stem, number);
  return unique;
}
