import fc from 'fast-check';
import { i18n } from '../../src/i18n';
import { describeMessage } from '../../src/i18n/describe';
import { carryRanges } from '../../src/utils/carryRanges';
import { oneLine } from '../../src/utils/text';
import { formatListTime, formatWait } from '../../src/utils/time';

const covered = (text, ranges) =>
  ranges.map(({ offset, length }) => text.slice(offset, offset + length));

test.each([
  ['a big day', 'big', 'what a big day!', ['big']],
  ['a big day', 'big day', 'a big fine day', ['big fine day']],
  [
    'it was Moriarty all along',
    'Moriarty',
    'it was Holmes all along',
    ['Holmes'],
  ],
  ['🎉 big day', 'big', '🎉🎊 big days', ['big']],
  ['see this', 'this', 'please look at this now, my friend', ['this']],
  ['a big day', 'big', 'a day', []],
])(
  'formatting in %j on %j survives the edit to %j',
  (before, word, after, expected) => {
    const range = { offset: before.indexOf(word), length: word.length };
    expect(covered(after, carryRanges([range], before, after))).toEqual(
      expected,
    );
  },
);

test('carried formatting stays inside the text and never splits an emoji', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '🎉', '🎊') });
  fc.assert(
    fc.property(text, text, text, text, (head, middle, tail, after) => {
      const range = { offset: head.length, length: middle.length };
      for (const carried of carryRanges([range], head + middle + tail, after)) {
        const [piece] = covered(after, [carried]);
        expect(piece).toHaveLength(carried.length);
        expect(piece.isWellFormed()).toBe(true);
      }
    }),
    { numRuns: 2000, examples: [['', '🎉🎊', '🎉', '🎉🎉']] },
  );
});

test('a preview is one line and ends on a whole emoji', () => {
  expect(oneLine('\n one\n\ntwo')).toBe('one two');
  expect(oneLine(`a${'🎉'.repeat(300)}`)).toBe(`a${'🎉'.repeat(199)}`);
});

test.each(['$t(appName)', '{{name}}', '{{detail}}', '$&', '<b>x</b>'])(
  'the name %s stays text',
  name => {
    const message = { content: { type: 'service', notice: 'added' } };
    expect(
      describeMessage(i18n.t, message, { sender: name, others: 'Jo' }),
    ).toBe(`${name} added Jo`);
  },
);

test.each([
  [72_000, '20 hours'],
  [71_941, '20 hours'],
  [71_940, '19 hours 59 minutes'],
  [90, '1 minute 30 seconds'],
  [1, '1 second'],
])('a wait of %i seconds reads %j', (seconds, words) => {
  expect(formatWait(seconds)).toBe(words);
});

test.each([
  ['2027-03-10T15:04', true, '15:04'],
  ['2027-03-10T15:04', false, '3:04 PM'],
  ['2027-03-09T23:59', true, 'Tue'],
  ['2027-03-03T12:00', true, '3 Mar'],
  ['2026-12-31T12:00', true, '31 Dec 2026'],
])(
  'on 10 March 2027 the list shows %s (24-hour clock: %s) as %j',
  (date, uses24HourClock, shown) => {
    expect(
      formatListTime(
        Date.parse(date),
        Date.parse('2027-03-10T00:00'),
        uses24HourClock,
      ),
    ).toBe(shown);
  },
);

test('a right-to-left name does not turn the English around it', () => {
  const typing = name => i18n.t('activity.typing_named', { name });
  expect(typing('ليلى')).toBe('\u200e\u2068ليلى\u2069 is typing…');
  expect(typing('<Ann> & Co')).toBe('<Ann> & Co is typing…');
});
