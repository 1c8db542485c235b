import { AI_INPUT_MAX_LENGTH } from '../../config/limits';
import type { AiAction } from '../../types/ai';
import type { FormattedText } from '../../types/text';
import { runsOf } from '../runs';
import { cutText } from '../text';
import { insertMarkers, type MarkerSlot } from './markers';

export interface AiInput {
  /** All that the provider gets of the message. */
  text: string;
  isCut: boolean;
  /** Only a translation has markers. */
  slots?: MarkerSlot[];
}

export function toAiInput(source: FormattedText, action: AiAction): AiInput {
  if (action === 'translate')
    return insertMarkers(runsOf(source), AI_INPUT_MAX_LENGTH);
  const text = cutText(source.text, AI_INPUT_MAX_LENGTH);
  return { text, isCut: text !== source.text };
}
