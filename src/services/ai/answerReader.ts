import { createParser } from 'eventsource-parser';
import { AiError } from '../../utils/ai/failure';
import { errorIn, toAiError } from './errors';
import { parseJson } from '../../utils/json';
import type { Ending, Protocol } from './protocols/Protocol';
import { withoutReasoning } from './reasoning';

/** Collects an answer from an event stream, however that is split. Throws when it goes wrong. */
export function createAnswerReader(protocol: Protocol) {
  let written = '';
  let ending: Ending | undefined;
  let hasEvents = false;
  let isClosed = false;
  // Gemini can end a stream with an error that is bare JSON, not an event.
  let strayLines = '';

  const parser = createParser({
    onError({ line = '' }) {
      strayLines += line;
    },
    onEvent({ data }) {
      if (data === '' || data === '[DONE]') return;
      const event = parseJson(data);
      if (event === undefined)
        throw new AiError(isClosed ? 'incomplete' : 'malformed');
      if (errorIn(event)) throw toAiError(event);
      const step = protocol.readEvent(event);
      if (step.ending === 'refused') throw new AiError('refused');
      hasEvents = true;
      written += step.text;
      ending = step.ending ?? ending;
    },
  });

  const answer = () =>
    (protocol.mayThinkAloud ? withoutReasoning(written) : written).trim();

  return {
    feed: parser.feed,
    answer,
    /** Only the provider's word that it has finished makes an answer whole. */
    close() {
      isClosed = true;
      parser.feed('\n\n');
      const stray = parseJson(strayLines);
      if (errorIn(stray)) throw toAiError(stray);
      if (!ending)
        throw new AiError(
          strayLines && !hasEvents ? 'malformed' : 'incomplete',
        );
      if (answer() === '') throw new AiError('empty');
      if (ending !== 'done') throw new AiError(ending);
    },
  };
}
