import { getContrast } from 'color2k';
import fc from 'fast-check';
import { buildTheme } from '../../src/theme/buildTheme';
import { findClash } from '../../src/theme/contrast';
import { dayPalette, nightPalette } from '../../src/theme/palettes';
import { SLOTS } from '../../src/types/theme';
import { anyPalette } from '../support/themes';

const GROUNDS = ['surface', 'background', 'field'];
const PAIRS = [
  ...['text', 'muted', 'accent', 'danger', 'success'].flatMap(ink =>
    GROUNDS.map(ground => [ink, ground, 4.5]),
  ),
  ['text', 'tint', 4.5],
  ['onPrimary', 'primary', 4.5],
  ['onBubbleOut', 'bubbleOut', 4.5],
  ['onBubbleIn', 'bubbleIn', 4.5],
  ['onBubbleOut', 'quoteOut', 4.5],
  ['accent', 'bubbleIn', 4.5],
  ['onToast', 'toast', 4.5],
  ['primary', 'tint', 3],
  ['danger', 'tint', 3],
  ['outline', 'surface', 3],
  ['toastDanger', 'toast', 3],
];

const faintAmong = (pairs, colors) =>
  pairs.filter(
    ([ink, ground, least]) => getContrast(colors[ink], colors[ground]) < least,
  );

describe.each([
  ['light', dayPalette],
  ['dark', nightPalette],
])('the %s theme', (name, palette) => {
  const { colors, isDark } = buildTheme(palette);

  test('has enough contrast in every pair that the screens use', () => {
    expect(faintAmong(PAIRS, colors)).toEqual([]);
  });

  test('is used exactly as written, and earns no hint', () => {
    expect(colors).toMatchObject({
      ...palette,
      icon: palette.primary,
      linkIn: palette.accent,
    });
    expect(SLOTS.filter(slot => findClash(palette, slot))).toEqual([]);
  });

  test('knows whether it is dark, and writes outgoing messages in white', () => {
    expect([isDark, colors.onBubbleOut]).toEqual([name === 'dark', '#FFFFFF']);
  });
});

const ALWAYS = [
  ...['surface', 'background'].flatMap(ground => [
    ...['text', 'muted', 'accent', 'danger', 'success'].map(ink => [
      ink,
      ground,
      4.5,
    ]),
    ['icon', ground, 3],
  ]),
  ['onPrimary', 'primary', 4.5],
  ['onBubbleOut', 'bubbleOut', 4.5],
  ['onBubbleOut', 'quoteOut', 4.5],
  ['onBubbleIn', 'bubbleIn', 4.5],
  ['linkIn', 'bubbleIn', 4.5],
  ['fillIn', 'bubbleIn', 3],
  ['onFillIn', 'fillIn', 4.5],
  ['onDivider', 'divider', 4.5],
  ['text', 'field', 3],
  ['text', 'tint', 3],
];

test.each(['surface', 'background'])(
  'R37: on its %s, any palette keeps its fills and can be read',
  ground => {
    fc.assert(
      fc.property(anyPalette, palette => {
        const { colors } = buildTheme(palette, ground);
        expect(faintAmong(ALWAYS, colors)).toEqual([]);
        for (const fill of [ground, 'primary', 'bubbleIn', 'bubbleOut'])
          expect(colors[fill]).toBe(palette[fill]);
      }),
      { numRuns: 300 },
    );
  },
);
