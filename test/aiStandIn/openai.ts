import type {
  ChatCompletionChunk,
  ChatCompletionCreateParamsStreaming,
} from 'openai/resources/chat/completions';
import { z } from 'zod';
import { bearerKey, type Checked, type Dialect } from './dialect';

const turn = <Role extends string>(role: Role) =>
  z.strictObject({ role: z.literal(role), content: z.string().min(1) });
const commonBody = z.strictObject({
  model: z.string(),
  stream: z.literal(true),
  messages: z.tuple([turn('system'), turn('user')]),
});
const ownBody = commonBody.extend({
  store: z.boolean().optional(),
  reasoning_effort: z.enum(['none', 'low']).optional(),
  max_completion_tokens: z.int().optional(),
});

type Body = Checked<
  z.infer<typeof ownBody>,
  ChatCompletionCreateParamsStreaming
>;

const toPrompt = ({ model, messages }: Body) => ({
  model,
  system: messages[0].content,
  text: messages[1].content,
});

const chunk = (
  delta: ChatCompletionChunk.Choice.Delta & { reasoning_content?: string },
  finish_reason: ChatCompletionChunk.Choice['finish_reason'] = null,
): ChatCompletionChunk => ({
  id: 'chatcmpl-1',
  object: 'chat.completion.chunk',
  created: 0,
  model: 'stand-in',
  choices: [{ index: 0, delta, finish_reason }],
});

const error = (type: string, code: string) => ({
  error: { message: code, type, param: null, code },
});

const offering = (...models: string[]) => ({
  models,
  modelPage: () => ({
    object: 'list',
    data: ['text-embedding-3-small', ...models].map(id => ({
      id,
      object: 'model',
      created: 0,
      owned_by: 'stand-in',
    })),
  }),
});

export const openai: Dialect = {
  keyOf: bearerKey,
  readPrompt: ({ body }) => toPrompt(ownBody.parse(body)),
  ...offering('gpt-sample-large', 'gpt-sample-mini', 'gpt-6-luna'),
  refusals: {
    keyRejected: [401, error('invalid_request_error', 'invalid_api_key')],
    noCredit: [429, error('insufficient_quota', 'insufficient_quota')],
    region: [
      403,
      error('request_forbidden', 'unsupported_country_region_territory'),
    ],
    retiredModel: [404, error('invalid_request_error', 'model_not_found')],
    busy: [429, error('requests', 'rate_limit_exceeded')],
  },
  opening: () => [chunk({ role: 'assistant', content: '', refusal: null })],
  words: content => chunk({ content }),
  closing: finish => [
    ...(finish === 'refused' ? [chunk({ refusal: 'No.' })] : []),
    chunk({}, finish === 'cutShort' ? 'length' : 'stop'),
    { ...chunk({}), choices: [] },
    '[DONE]',
  ],
};

/** As strict about fields as the strictest such host, and thinks aloud in both known ways. */
export const compatible: Dialect = {
  ...openai,
  readPrompt: ({ body }) => toPrompt(commonBody.parse(body)),
  ...offering('sample-70b', 'sample-8b'),
  opening: reasoning => [
    chunk({ role: 'assistant', content: null, reasoning_content: reasoning }),
    ...['<th', 'ink>', reasoning, '</thi', 'nk>\n\n'].map(openai.words),
  ],
};
