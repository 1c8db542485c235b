import { StringDecoder } from 'node:string_decoder';
import fc from 'fast-check';
import { createAnswerReader } from '../../src/services/ai/answerReader';
import { PROTOCOLS } from '../../src/services/ai/protocols';
import { AiError } from '../../src/utils/ai/failure';
import { anthropic } from '../aiStandIn/anthropic';
import { gemini } from '../aiStandIn/gemini';
import { compatible, openai } from '../aiStandIn/openai';
import { toFrames } from '../aiStandIn/respond';
import { anyFragment } from '../support/arbitraries';

function read(provider, ...parts) {
  const reader = createAnswerReader(PROTOCOLS[provider]);
  const shown = [];
  try {
    for (const part of parts) {
      reader.feed(part);
      shown.push(reader.answer());
    }
    reader.close();
    return { ending: 'done', answer: reader.answer(), shown };
  } catch (error) {
    if (!(error instanceof AiError)) throw error;
    return { ending: error.failure.reason, answer: reader.answer(), shown };
  }
}

/** As the platform delivers them: it holds back the bytes of half a character. */
function splitAtBytes(text, sizes) {
  const [bytes, decoder, parts] = [Buffer.from(text), new StringDecoder(), []];
  for (let at = 0; at < bytes.length;)
    parts.push(
      decoder.write(
        bytes.subarray(at, (at += sizes[parts.length % sizes.length])),
      ),
    );
  return parts;
}

const anyWords = fc
  .array(anyFragment, { maxLength: 8 })
  .map(words => ['Ja', ...words]);

describe.each(Object.entries({ openai, anthropic, gemini, compatible }))(
  'a stream from %s',
  (provider, dialect) => {
    const unfinished = words =>
      toFrames([...dialect.opening('Hmm'), ...words.map(dialect.words)]);

    test('R39: gives the answer alone, wherever its bytes are split', () => {
      fc.assert(
        fc.property(
          anyWords,
          fc.array(fc.integer({ min: 1, max: 120 }), { minLength: 1 }),
          fc.constantFrom('\n', '\r\n'),
          (words, sizes, newline) => {
            const stream = `: keep-alive\n\n${unfinished(words)}${toFrames(dialect.closing('done'))}`;
            const parts = splitAtBytes(
              stream.trimEnd().replaceAll('\n', newline),
              sizes,
            );
            const { shown, ...result } = read(provider, ...parts);
            const answer = words.join('').trim();
            expect(result).toEqual({ ending: 'done', answer });
            expect(shown.filter(text => !answer.startsWith(text))).toEqual([]);
          },
        ),
        { examples: [[['Ja', '👩‍👩‍👧'], [1], '\r\n']] },
      );
    });

    test('is incomplete if it closes anywhere before the finish', () => {
      fc.assert(
        fc.property(anyWords, fc.nat(), (words, place) => {
          const stream = unfinished(words);
          const firstEvent = stream.indexOf('\n\n');
          const end = firstEvent + (place % (stream.length - firstEvent + 1));
          expect(read(provider, stream.slice(0, end)).ending).toBe(
            'incomplete',
          );
        }),
      );
    });

    test('passes over events of any unknown shape', () => {
      fc.assert(
        fc.property(fc.json(), json => {
          const stream = toFrames([
            json,
            dialect.words('Ja'),
            ...dialect.closing('done'),
          ]);
          expect(read(provider, stream)).toMatchObject({
            ending: 'done',
            answer: 'Ja',
          });
        }),
      );
    });
  },
);

test.each([
  ['never closes', '<think>Hmm', 'empty', ''],
  ['is all there is', '<think>Hmm</think>\n', 'empty', ''],
  ['has only a closing tag', 'Hmm\n</think>\nJa', 'done', 'Ja'],
  ['has another tag', ' <thought>Hmm</thought>Ja', 'done', 'Ja'],
  [
    'is a part of the content',
    [
      { type: 'thinking', text: 'Hmm' },
      { type: 'text', text: 'Ja' },
    ],
    'done',
    'Ja',
  ],
  ['is only mentioned', 'Use <think>x</think>', 'done', 'Use <think>x</think>'],
])('R39: reasoning that %s', (_, content, ending, answer) => {
  const stream = toFrames([openai.words(content), ...openai.closing('done')]);
  expect(read('compatible', stream)).toMatchObject({ ending, answer });
});

test.each([
  ['a web page', '<html>\n<body>Sign in</body>', 'malformed'],
  [
    'a bare error',
    toFrames([gemini.words('Ja')]) +
      JSON.stringify({ error: { code: 503 } }, null, 2),
    'busy',
  ],
  [
    'a blocked prompt',
    toFrames([{ promptFeedback: { blockReason: 'OTHER' } }]),
    'refused',
  ],
  [
    'an unknown finish',
    toFrames([
      gemini.words('Ja'),
      { candidates: [{ finishReason: 'constructor' }] },
    ]),
    'incomplete',
  ],
])('%s is not taken for an answer', (_, stream, ending) => {
  expect(read('gemini', stream).ending).toBe(ending);
});
