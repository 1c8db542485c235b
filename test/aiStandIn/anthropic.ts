import type { MessageCreateParamsStreaming } from '@anthropic-ai/sdk/resources/messages';
import { z } from 'zod';
import { bearerKey, type Checked, type Dialect } from './dialect';

const requestBody = z.strictObject({
  model: z.string(),
  stream: z.literal(true),
  max_tokens: z.int(),
  output_config: z.strictObject({ effort: z.enum(['low', 'high']) }).optional(),
  system: z.string(),
  messages: z.tuple([
    z.strictObject({ role: z.literal('user'), content: z.string().min(1) }),
  ]),
});

type Body = Checked<z.infer<typeof requestBody>, MessageCreateParamsStreaming>;

const MODELS = ['claude-sample-large', 'claude-haiku-5-5'];
const STOP_REASONS = {
  done: 'end_turn',
  cutShort: 'max_tokens',
  refused: 'refusal',
};

const error = (type: string, message = type) => ({
  type: 'error',
  error: { type, message },
  request_id: 'req_1',
});

export const anthropic: Dialect = {
  keyOf: bearerKey,
  readPrompt({ body }) {
    const { model, system, messages }: Body = requestBody.parse(body);
    return { model, system, text: messages[0].content };
  },
  models: MODELS,
  // One model a page, so that paging is needed.
  modelPage({ after_id }) {
    const id = MODELS[MODELS.indexOf(String(after_id)) + 1];
    return {
      data: [{ type: 'model', id, display_name: id, lifecycle: 'active' }],
      has_more: id !== MODELS.at(-1),
      first_id: id,
      last_id: id,
    };
  },
  refusals: {
    keyRejected: [401, error('authentication_error')],
    noCredit: [
      400,
      error('invalid_request_error', 'Your credit balance is too low.'),
    ],
    region: [403, error('permission_error')],
    retiredModel: [404, error('not_found_error')],
    busy: [429, error('rate_limit_error')],
  },
  opening: thinking => [
    {
      type: 'message_start',
      message: {
        id: 'msg_1',
        type: 'message',
        role: 'assistant',
        model: 'stand-in',
        content: [],
        usage: { input_tokens: 1, output_tokens: 0 },
      },
    },
    {
      type: 'content_block_start',
      index: 0,
      content_block: { type: 'thinking', thinking: '', signature: '' },
    },
    {
      type: 'content_block_delta',
      index: 0,
      delta: { type: 'thinking_delta', thinking },
    },
    { type: 'content_block_stop', index: 0 },
    { type: 'ping' },
    {
      type: 'content_block_start',
      index: 1,
      content_block: { type: 'text', text: '' },
    },
  ],
  words: text => ({
    type: 'content_block_delta',
    index: 1,
    delta: { type: 'text_delta', text },
  }),
  closing: finish => [
    { type: 'content_block_stop', index: 1 },
    {
      type: 'message_delta',
      delta: { stop_reason: STOP_REASONS[finish] },
      usage: { output_tokens: 1 },
    },
    { type: 'message_stop' },
  ],
};
