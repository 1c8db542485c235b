import { AI_OUTPUT_TOKENS } from '../../../config/limits';
import { listAt, textAt, valueAt } from '../../../utils/json';
import { endings, type Protocol } from './Protocol';

const endingOf = endings({
  STOP: 'done',
  MAX_TOKENS: 'cutShort',
  CONTINUATION: 'cutShort',
  SAFETY: 'refused',
  RECITATION: 'refused',
  LANGUAGE: 'refused',
  BLOCKLIST: 'refused',
  PROHIBITED_CONTENT: 'refused',
  SPII: 'refused',
  ESCALATION: 'refused',
  MODEL_ARMOR: 'refused',
  PUP_LIMITED_DISABLED: 'notAllowed',
});

const bareName = (model: string) => model.replace(/^models\//, '');

export const gemini: Protocol = {
  headers: key => ({ 'x-goog-api-key': key }),
  request: ({ model, system, text }) => ({
    path: `/models/${encodeURIComponent(bareName(model))}:streamGenerateContent?alt=sse`,
    body: {
      systemInstruction: { parts: [{ text: system }] },
      contents: [{ role: 'user', parts: [{ text }] }],
      generationConfig: { maxOutputTokens: AI_OUTPUT_TOKENS },
      store: false,
    },
  }),
  readEvent: event => ({
    text: listAt(event, 'candidates', 0, 'content', 'parts')
      .filter(part => !valueAt(part, 'thought'))
      .map(part => textAt(part, 'text'))
      .join(''),
    ending: valueAt(event, 'promptFeedback', 'blockReason')
      ? 'refused'
      : endingOf(textAt(event, 'candidates', 0, 'finishReason')),
  }),
  modelsPath: cursor =>
    `/models?pageSize=100${cursor && `&pageToken=${cursor}`}`,
  readModels: page => ({
    names: listAt(page, 'models')
      .filter(model =>
        listAt(model, 'supportedGenerationMethods').includes('generateContent'),
      )
      .map(model => bareName(textAt(model, 'name'))),
    cursor: textAt(page, 'nextPageToken'),
  }),
};
