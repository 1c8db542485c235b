import fc from 'fast-check';
import { toFormattedText } from '../../src/services/network/tdlib/toFormattedText';
import { plainTextOf, runsOf } from '../../src/utils/runs';
import { anyFormattedText } from '../support/arbitraries';
import { formatted } from '../support/factories';

test('R20: offsets count UTF-16 units, so an emoji does not shift what is bold', () => {
  const source = formatted('🎉 ', ['big', 'Bold'], ' day');
  expect(source.entities).toMatchObject([{ offset: 3, length: 3 }]);
  expect(toFormattedText(source).runs).toEqual([
    { text: '🎉 ' },
    { text: 'big', format: { isBold: true } },
    { text: ' day' },
  ]);
});

test('runs hold the whole text, and each character has the formats that cover it', () => {
  fc.assert(
    fc.property(anyFormattedText, source => {
      const runs = runsOf(toFormattedText(source));
      expect(plainTextOf(runs)).toBe(source.text);
      const formats = runs.flatMap(({ text, format }) =>
        Array(text.length).fill(format),
      );
      for (const kind of ['Bold', 'Italic', 'Spoiler', 'Code']) {
        const isCovered = index =>
          source.entities.some(
            ({ offset, length, type }) =>
              type._ === `textEntityType${kind}` &&
              index >= offset &&
              index < offset + length,
          );
        expect(formats.map(format => Boolean(format?.[`is${kind}`]))).toEqual(
          formats.map((_, index) => isCovered(index)),
        );
      }
    }),
  );
});
