import { getContrast } from 'color2k';
import { buildTheme } from '../../src/theme/buildTheme';
import { dayPalette, nightPalette } from '../../src/theme/palettes';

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

describe.each([
  ['light', dayPalette],
  ['dark', nightPalette],
])('the %s theme', (name, palette) => {
  const { colors, isDark } = buildTheme(palette);

  test('has enough contrast in every pair that the screens use', () => {
    expect(
      PAIRS.filter(
        ([ink, ground, least]) =>
          getContrast(colors[ink], colors[ground]) < least,
      ),
    ).toEqual([]);
  });

  test('knows whether it is dark, and writes outgoing messages in white', () => {
    expect([isDark, colors.onBubbleOut]).toEqual([name === 'dark', '#FFFFFF']);
  });
});
