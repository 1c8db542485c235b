import { AI_OUTPUT_TOKENS } from '../../../config/limits';
import { listAt, textAt, valueAt } from '../../../utils/json';
import { endings, type Prompt, type Protocol } from './Protocol';

const endingOf = endings({
  stop: 'done',
  length: 'cutShort',
  content_filter: 'refused',
});

/** Some hosts send a list of parts, with the reasoning in parts of another type. */
const wordsOf = (content: unknown) =>
  textAt(content) ||
  listAt(content)
    .filter(part => textAt(part, 'type') === 'text')
    .map(part => textAt(part, 'text'))
    .join('');

/** Without `extras`, only the three fields that every compatible host accepts. */
const request = ({ model, system, text }: Prompt, extras?: object) => ({
  path: '/chat/completions',
  body: {
    model,
    stream: true,
    ...extras,
    messages: [
      { role: 'system', content: system },
      { role: 'user', content: text },
    ],
  },
});

export const compatible: Protocol = {
  mayThinkAloud: true,
  headers: key => ({ Authorization: `Bearer ${key}` }),
  request,
  readEvent(event) {
    const choice = valueAt(event, 'choices', 0);
    return {
      text: wordsOf(valueAt(choice, 'delta', 'content')),
      ending: textAt(choice, 'delta', 'refusal')
        ? 'refused'
        : endingOf(textAt(choice, 'finish_reason')),
    };
  },
  modelsPath: () => '/models',
  readModels: page => ({
    names: listAt(page, 'data').map(model => textAt(model, 'id')),
    cursor: '',
  }),
};

export const openai: Protocol = {
  ...compatible,
  mayThinkAloud: false,
  request: prompt =>
    request(prompt, {
      store: false,
      max_completion_tokens: AI_OUTPUT_TOKENS,
      reasoning_effort: prompt.isDefaultModel ? 'none' : undefined,
    }),
};
