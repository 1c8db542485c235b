import { AI_OUTPUT_TOKENS } from '../../../config/limits';
import { listAt, textAt, valueAt } from '../../../utils/json';
import { endings, type Protocol } from './Protocol';

const endingOf = endings({
  end_turn: 'done',
  stop_sequence: 'done',
  max_tokens: 'cutShort',
  model_context_window_exceeded: 'cutShort',
  refusal: 'refused',
});

export const anthropic: Protocol = {
  headers: key => ({
    Authorization: `Bearer ${key}`,
    'anthropic-version': '2026-10-21',
  }),
  request: ({ model, isDefaultModel, system, text }) => ({
    path: '/messages',
    body: {
      model,
      stream: true,
      max_tokens: AI_OUTPUT_TOKENS,
      output_config: isDefaultModel ? { effort: 'low' } : undefined,
      system,
      messages: [{ role: 'user', content: text }],
    },
  }),
  readEvent: event => ({
    text:
      textAt(event, 'delta', 'type') === 'text_delta'
        ? textAt(event, 'delta', 'text')
        : '',
    ending: endingOf(textAt(event, 'delta', 'stop_reason')),
  }),
  modelsPath: cursor => `/models?limit=100${cursor && `&after_id=${cursor}`}`,
  readModels: page => ({
    names: listAt(page, 'data').map(model => textAt(model, 'id')),
    cursor: valueAt(page, 'has_more') ? textAt(page, 'last_id') : '',
  }),
};
