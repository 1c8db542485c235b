import { z } from 'zod';
import type { Dialect } from './dialect';

const content = z.strictObject({
  role: z.literal('user').optional(),
  parts: z.tuple([z.strictObject({ text: z.string().min(1) })]),
});
const requestBody = z.strictObject({
  systemInstruction: content,
  contents: z.tuple([content]),
  generationConfig: z.strictObject({ maxOutputTokens: z.int() }),
  store: z.boolean().optional(),
});

const MODELS = ['gemini-sample-pro', 'gemini-3.5-flash-lite'];
const FINISH_REASONS = {
  done: 'STOP',
  cutShort: 'MAX_TOKENS',
  refused: 'SAFETY',
};

const error = (
  code: number,
  status: string,
  message = status,
  details?: object[],
): [number, object] => [code, { error: { code, message, status, details } }];

const saying = (part: object) => ({
  candidates: [{ content: { role: 'model', parts: [part] } }],
});

const entry = (name: string, method: string) => ({
  name: `models/${name}`,
  supportedGenerationMethods: [method],
});

export const gemini: Dialect = {
  keyOf: request => request.get('x-goog-api-key'),
  readPrompt({ body, path }) {
    const { systemInstruction, contents } = requestBody.parse(body);
    return {
      model: /([^/]*):streamGenerateContent$/.exec(path)?.[1] ?? '',
      system: systemInstruction.parts[0].text,
      text: contents[0].parts[0].text,
    };
  },
  models: MODELS,
  modelPage: ({ pageToken }) =>
    pageToken === 'page+2='
      ? { models: [entry(MODELS[1], 'generateContent')] }
      : {
          models: [
            entry(MODELS[0], 'generateContent'),
            entry('aqa', 'generateAnswer'),
          ],
          nextPageToken: 'page+2=',
        },
  refusals: {
    keyRejected: error(400, 'INVALID_ARGUMENT', 'API key not valid.', [
      { reason: 'API_KEY_INVALID' },
    ]),
    noCredit: error(402, 'RESOURCE_EXHAUSTED'),
    region: error(400, 'FAILED_PRECONDITION'),
    retiredModel: error(404, 'NOT_FOUND'),
    busy: error(429, 'RESOURCE_EXHAUSTED', 'Over quota. Check your billing.'),
  },
  opening: text => [saying({ text, thought: true })],
  words: text => saying({ text }),
  closing: finish => [
    { candidates: [{ finishReason: FINISH_REASONS[finish] }] },
  ],
};
