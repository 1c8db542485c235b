import fc from 'fast-check';
import { SLOTS } from '../../src/types/theme';
import {
  findNameProblem,
  readHex,
  readTheme,
  uniqueName,
} from '../../src/utils/themes/form';
import { decodeTheme, encodeTheme } from '../../src/utils/themes/payload';
import { REED, anyPalette, payloadOf } from '../support/themes';

const anyTheme = fc
  .record({
    name: fc.oneof(
      ...['grapheme', 'binary'].map(unit =>
        fc.string({ unit, maxLength: 30, size: 'max' }),
      ),
    ),
    colors: anyPalette,
  })
  .map(readTheme)
  .filter(Boolean);

test.each([
  ['#1a7F64', '#1A7F64'],
  ['1a7f64', '#1A7F64'],
  ['  # 1a 7f 64\n', '#1A7F64'],
  ['#f0c', '#FF00CC'],
  ['F0C ', '#FF00CC'],
  ...[
    '',
    '#',
    '#12',
    '#1234',
    '12345',
    '#1A7F64FF',
    '##123',
    'red',
    '#GGG',
  ].map(typed => [typed, undefined]),
])('the colour %j reads as %s', (typed, hex) =>
  expect(readHex(typed)).toBe(hex),
);

test.each([
  ['A', undefined],
  [`  ${'x'.repeat(30)} `, undefined],
  ['👩‍👩‍👧‍👧'.repeat(30), undefined],
  ['कि'.repeat(30), undefined],
  ['x'.repeat(31), 'tooLong'],
  [`e${'\u0301'.repeat(500)}`, 'tooLong'],
  [' \u200b\n', 'missing'],
])('name %# has the problem it should', (name, problem) => {
  expect(findNameProblem(name)).toBe(problem);
  expect(decodeTheme(payloadOf({ ...REED, name }))?.name).toBe(
    problem ? undefined : name.trim(),
  );
});

test('a name cannot break its line or turn the words after it round', () => {
  expect(readTheme({ ...REED, name: 'a\n\u0000 b\u202e' }).name).toBe('a b');
});

test('a link of format 1 keeps opening', () => {
  expect(
    decodeTheme(
      'eyJ2IjoxLCJuYW1lIjoiUmVlZCBiZWQiLCJjb2xvcnMiOlsiIzE0NjY0RiIsIiNGRkZGRkYiLCIjRUVGNUVBIiwiI0ZERkZGQiIsIiMxQTcwNTUiLCIjRERFOEQ1IiwiIzExMjIxMSIsIiMwQjVBNDQiXX0',
    ),
  ).toEqual(REED);
});

test('every theme makes the documented payload, and comes back from it unchanged', () => {
  fc.assert(
    fc.property(anyTheme, theme => {
      expect(encodeTheme(theme)).toBe(payloadOf(theme));
      expect(decodeTheme(encodeTheme(theme))).toEqual(theme);
    }),
  );
});

test('a payload that was cut short is refused', () => {
  fc.assert(
    fc.property(anyTheme, fc.nat(), (theme, place) => {
      const payload = encodeTheme(theme);
      expect(
        decodeTheme(payload.slice(0, place % payload.length)),
      ).toBeUndefined();
    }),
  );
});

test('a damaged payload gives a valid theme or none, and never throws', () => {
  fc.assert(
    fc.property(
      anyTheme,
      fc.nat(),
      fc.string({ maxLength: 4 }),
      (theme, place, noise) => {
        const letters = [...encodeTheme(theme)];
        letters.splice(place % letters.length, noise.length, noise);
        const { name, colors } = decodeTheme(letters.join('')) ?? theme;
        expect(findNameProblem(name)).toBeUndefined();
        expect(SLOTS.map(slot => colors[slot]).join('')).toMatch(
          /^(#[\dA-F]{6}){8}$/,
        );
      },
    ),
    { numRuns: 500 },
  );
});

const hexes = Object.values(REED.colors);
test.each([
  ['a later version', { v: 2 }],
  ['seven colours', { colors: hexes.slice(1) }],
  ['nine colours', { colors: [...hexes, '#000000'] }],
  ['a bad hex', { colors: ['url(x)', ...hexes.slice(1)] }],
  ['a number for a colour', { colors: [123456, ...hexes.slice(1)] }],
  ['a string for the colours', { colors: '12345678' }],
  ['no name', { name: null }],
  ['too many bytes', { padding: 'x'.repeat(1500) }],
])('a payload with %s is refused', (_, changes) =>
  expect(decodeTheme(payloadOf(REED, changes))).toBeUndefined(),
);

test.each([
  ['Dusk', ['Dawn'], 'Dusk'],
  ['Dusk', ['dusk'], 'Dusk (2)'],
  ['Dusk', ['Dusk', 'Dusk (2)'], 'Dusk (3)'],
  ['Dusk (2)', ['Dusk', 'Dusk (2)'], 'Dusk (3)'],
  ['May (2026)', ['May (2026)'], 'May (2026) (2)'],
  ['🇮🇹'.repeat(30), ['🇮🇹'.repeat(30)], `${'🇮🇹'.repeat(26)} (2)`],
])('%s among %j becomes %s', (name, taken, unique) =>
  expect(uniqueName(name, taken)).toBe(unique),
);

test('however often a name is repeated, each copy is distinct and valid', () => {
  fc.assert(
    fc.property(anyTheme, ({ name }) => {
      const names = [];
      while (names.length < 12) names.push(uniqueName(name, names));
      expect(new Set(names).size).toBe(12);
      expect(names.filter(findNameProblem)).toEqual([]);
    }),
  );
});
