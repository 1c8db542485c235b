import fc from 'fast-check';
import { toFormattedText } from '../../src/services/network/tdlib/toFormattedText';
import { toAiInput } from '../../src/utils/ai/input';
import { resolveMarkers, insertMarkers } from '../../src/utils/ai/markers';
import { toAiOutput } from '../../src/utils/ai/output';
import { plainTextOf, runsOf } from '../../src/utils/runs';
import { countCharacters } from '../../src/utils/text';
import { anyFormattedText, anyFragment } from '../support/arbitraries';
import { formatted } from '../support/factories';

// Hermes has no segmenter, so only the test may use one.
const segmenter = new Intl.Segmenter();
delete Intl.Segmenter;

const anyRuns = anyFormattedText.map(source => runsOf(toFormattedText(source)));
const visibleFormats = runs =>
  runs.flatMap(({ text, format }) =>
    [...text.replace(/\s/g, '')].map(() => format),
  );

test('an answer that keeps the markers gives back the text and its formats', () => {
  fc.assert(
    fc.property(anyRuns, runs => {
      const { text, slots, isCut } = insertMarkers(runs, 8000);
      const back = resolveMarkers(text, slots, true);
      expect(text).not.toContain('hidden.example');
      expect([
        isCut,
        back.isDamaged,
        plainTextOf(back.runs),
        visibleFormats(back.runs),
      ]).toEqual([false, false, plainTextOf(runs), visibleFormats(runs)]);
    }),
  );
});

test('no part of a marker shows while an answer arrives', () => {
  fc.assert(
    fc.property(anyRuns, runs => {
      const { text, slots } = insertMarkers(runs, 8000);
      const steps = Array.from(text, (_, end) =>
        resolveMarkers(text.slice(0, end), slots, false),
      );
      const whole = plainTextOf(runs);
      expect(
        steps.filter(
          step => step.isDamaged || !whole.startsWith(plainTextOf(step.runs)),
        ),
      ).toEqual([]);
    }),
  );
});

test('the cut keeps within its limit, and splits no character or marker', () => {
  fc.assert(
    fc.property(anyRuns, fc.integer({ min: 1, max: 90 }), (runs, limit) => {
      const whole = plainTextOf(runs);
      const { text, slots, isCut } = insertMarkers(runs, limit);
      const back = resolveMarkers(text, slots, true);
      const kept = plainTextOf(back.runs);
      const starts = [...segmenter.segment(whole)].map(({ index }) =>
        whole.slice(0, index),
      );
      expect(countCharacters(text)).toBeLessThanOrEqual(limit);
      expect(back.isDamaged).toBe(false);
      expect(isCut ? starts : [whole]).toContain(kept);
    }),
  );
});

test('whatever comes back, no link is invented and no literal text is lost', () => {
  fc.assert(
    fc.property(anyRuns, fc.array(anyFragment), (runs, fragments) => {
      const { slots } = insertMarkers(runs, 8000);
      const back = resolveMarkers(
        `${fragments.join('')} https://invented.example`,
        slots,
        true,
      ).runs;
      expect(
        back.filter(run => run.format?.href?.includes('invented')),
      ).toEqual([]);
      for (const slot of slots.filter(({ kind }) => kind === 'literal'))
        expect(plainTextOf(back)).toContain(plainTextOf(slot.runs));
    }),
  );
});

test.each(['translate', 'summarise', 'draft'])(
  '%s sends 8,000 characters and no more',
  action => {
    const sent = text => toAiInput({ text }, action);
    const [full, nearly] = ['🎉'.repeat(8000), 'a'.repeat(7998)];
    expect(sent(full)).toMatchObject({ text: full, isCut: false });
    expect(sent(`${full}!`)).toMatchObject({ text: full, isCut: true });
    expect(sent(`${nearly}👩‍👩‍👧`)).toMatchObject({ text: nearly, isCut: true });
  },
);

test('a message that is all code is still translated', () => {
  const source = toFormattedText(formatted(['Ciao', 'Pre']));
  expect(toAiInput(source, 'translate').text).toBe('<m1>Ciao</m1>');
});

describe('a message with a spoiler and code', () => {
  const source = toFormattedText(
    formatted('È ', ['il cuoco', 'Spoiler'], ', stanza ', ['B12', 'Code']),
  );
  const shown = (text, isWhole = true, action = 'translate') =>
    toAiOutput(source, toAiInput(source, action), text, isWhole);

  test('keeps both when the translation reorders them', () => {
    expect(toAiInput(source, 'translate').text).toBe(
      'È <m1>il cuoco</m1>, stanza <m2/>',
    );
    expect(shown('<M2 />: <m1>the cook</m1>')).toMatchObject({
      isCovered: false,
      runs: [
        { text: 'B12', format: { isCode: true } },
        { text: ': ' },
        { text: 'the cook', format: { isSpoiler: true } },
      ],
    });
  });

  test.each([
    ['cook <m2/>', 'cook B12'],
    ['<m1></m1>cook <m2/>', 'cook B12'],
    ['<m1>cook <m2/>', 'cook B12'],
    ['</m1>cook<m1> <m2/>', 'cook B12'],
    ['<m1>cook</m1 <m2/>', 'cook B12'],
    ['<m1>cook</m1> <m2/><m7/>', 'cook B12'],
    ['<m1>cook</m1>', 'cook\nB12'],
  ])('is plain and wholly covered after %j', (answer, text) => {
    expect(shown(answer)).toEqual({
      runs: [{ text }],
      isDamaged: true,
      isCovered: true,
    });
  });

  test('is covered until the translation is whole, and in a summary', () => {
    expect(shown('It is the cook', false).isCovered).toBe(true);
    expect(shown('The cook', true, 'summarise').isCovered).toBe(true);
  });
});
