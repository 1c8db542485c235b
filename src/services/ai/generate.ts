import { MAKERS } from '../../config/aiServices';
import { AI_ANSWER_MAX_LENGTH, AI_INPUT_MAX_LENGTH } from '../../config/limits';
import type { AiSetup, AiTask } from '../../types/ai';
import { AiError, aiFailureOf } from '../../utils/ai/failure';
import { cutText } from '../../utils/text';
import { createAnswerReader } from './answerReader';
import { exchange, type Line } from './exchange';
import { systemPromptFor } from './prompts';
import { PROTOCOLS } from './protocols';

export function describeRequest(
  { provider, baseUrl, model }: AiSetup,
  task: AiTask,
  text: string,
) {
  const { path, body } = PROTOCOLS[provider].request({
    model,
    isDefaultModel: model === MAKERS[provider]?.defaultModel,
    system: systemPromptFor(task),
    text: cutText(text, AI_INPUT_MAX_LENGTH),
  });
  return { url: baseUrl + path, body };
}

export async function generate(
  line: Line,
  task: AiTask,
  text: string,
  onText?: (text: string) => void,
) {
  const reader = createAnswerReader(PROTOCOLS[line.credentials.provider]);
  let answer = '';

  /** Reports new words even if `step` then throws. Says whether there were any. */
  function advance(step: () => void) {
    const before = answer;
    let whole;
    try {
      step();
    } finally {
      whole = reader.answer();
      answer = cutText(whole, AI_ANSWER_MAX_LENGTH);
      if (answer !== before) onText?.(answer);
    }
    if (answer !== whole) throw new AiError('endless');
    return answer !== before;
  }

  try {
    await exchange(line, describeRequest(line.credentials, task, text), part =>
      advance(() => reader.feed(part)),
    );
  } catch (error) {
    const hasStalled = answer && aiFailureOf(error).reason === 'timeout';
    throw hasStalled ? new AiError('stalled') : error;
  }
  advance(reader.close);
  return answer;
}
