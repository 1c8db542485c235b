import fc from 'fast-check';
import {
  asFormattedText,
  toMarkedText,
} from '../../src/services/network/tdlib/markedText';
import { tokenAt, withMention } from '../../src/utils/completion';
import { joined, retyped, splitToFit } from '../../src/utils/markedText';
import { anyFormattedText, anyFragment } from '../support/arbitraries';

/** For each UTF-16 unit, what it is marked with. */
const coverage = ({ text, marks }) =>
  text
    .split('')
    .map((_, place) =>
      marks
        .filter(
          ({ offset, length }) => place >= offset && place < offset + length,
        )
        .map(mark => mark.foreign._),
    );

test('a draft’s formatting goes back to TDLib as it came', () => {
  fc.assert(
    fc.property(anyFormattedText, text => {
      expect(asFormattedText(toMarkedText(text))).toEqual(text);
    }),
  );
});

test('splitting loses no character and no formatting, and every part fits', () => {
  fc.assert(
    fc.property(
      anyFormattedText,
      fc.integer({ min: 1, max: 30 }),
      (text, limit) => {
        const whole = toMarkedText(text);
        const parts = splitToFit(whole, limit);
        expect(joined(parts).text).toBe(whole.text);
        expect(parts.flatMap(coverage)).toEqual(coverage(whole));
        for (const part of parts) {
          expect(part.text.isWellFormed()).toBe(true);
          expect([...part.text].length).toBeLessThanOrEqual(limit);
        }
      },
    ),
    { numRuns: 400 },
  );
});

test.each([
  ['just twelve.', ['just twelve.']],
  ['one two\nab cd ef', ['one two\n', 'ab cd ef']],
  ['one two three', ['one two ', 'three']],
  ['if one x\n  then', ['if one ', 'x\n  then']],
  ['a bcdefghijklm', ['a bcdefghijk', 'lm']],
  ['abcdefghij👩‍👩‍👧', ['abcdefghij', '👩‍👩‍👧']],
  ['🎉'.repeat(12), ['🎉'.repeat(12)]],
])('%j is split into parts of 12 as %j', (text, parts) => {
  expect(splitToFit({ text }, 12).map(part => part.text)).toEqual(parts);
});

test.each([
  ['@|', 'mention', ''],
  ['ask (@Zoë| about it', 'mention', 'Zoë'],
  ['one\n@be|', 'mention', 'be'],
  ['/To|', 'command', 'To'],
  ['me@example|', undefined, undefined],
  ['@ben |', undefined, undefined],
  ['and/or|', undefined, undefined],
  ['/to| do this', undefined, undefined],
])('with the caret at |, %j asks for %s %j', (typed, kind, query) => {
  const token = tokenAt(typed.replace('|', ''), typed.indexOf('|'));
  expect([token?.kind, token?.query]).toEqual([kind, query]);
});

test('a mention by name moves with its name, and goes when the name is changed', () => {
  const before = { text: '🎉 @z today' };
  const { written, caret } = withMention(before, tokenAt(before.text, 5), {
    id: 7,
    firstName: 'Zoë',
  });
  expect([written.text, caret]).toEqual(['🎉 Zoë today', 7]);
  expect(retyped(written, 'So, 🎉 Zoë today').marks).toEqual([
    { offset: 7, length: 3, userId: 7 },
  ]);
  const alone = { text: 'Zoë', marks: [{ offset: 0, length: 3, userId: 7 }] };
  expect(retyped(alone, 'ZZoë').marks).toMatchObject([{ offset: 1 }]);
  expect(retyped(written, '🎉 Zoo today').marks).toEqual([]);
});

test('after any one change, formatting lies inside the text and on whole characters', () => {
  fc.assert(
    fc.property(
      anyFormattedText,
      fc.nat(60),
      fc.nat(8),
      fc.array(fc.oneof(anyFragment, fc.constant('🎊')), { maxLength: 2 }),
      (source, at, cut, typed) => {
        const text = [...source.text].toSpliced(at, cut, ...typed).join('');
        for (const { offset, length } of retyped(toMarkedText(source), text)
          .marks ?? []) {
          const words = text.slice(offset, offset + length);
          expect([offset >= 0, words.length, words.isWellFormed()]).toEqual([
            true,
            length,
            true,
          ]);
        }
      },
    ),
    { numRuns: 1000 },
  );
});

test('formatting stretches over typing inside it, and does not pass to text that replaces it', () => {
  const bold = {
    text: 'big day',
    marks: [{ offset: 0, length: 7, foreign: {} }],
  };
  expect(retyped(bold, 'big, day').marks).toMatchObject([
    { offset: 0, length: 8 },
  ]);
  expect(retyped(bold, 'other words').marks).toEqual([]);
});
