import type { FormattedText } from '../../types/text';
import { hasSpoiler } from '../runs';
import type { AiInput } from './input';
import { resolveMarkers } from './markers';

/** An answer as it is shown. */
export function toAiOutput(
  source: FormattedText,
  { slots }: AiInput,
  text: string,
  isWhole: boolean,
) {
  const { runs, isDamaged } = slots
    ? resolveMarkers(text, slots, isWhole)
    : { runs: [{ text }], isDamaged: false };
  // Only a whole translation with sound markers says where the spoiler is.
  const isSpoilerPlaced = slots !== undefined && isWhole && !isDamaged;
  return { runs, isDamaged, isCovered: hasSpoiler(source) && !isSpoilerPlaced };
}

export type AiOutput = ReturnType<typeof toAiOutput>;
