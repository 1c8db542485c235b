import type { MessageContent } from '../types/message';
import type { FormattedText, TextRun } from '../types/text';

/** A message's text or caption, if it has one. */
export const wordsIn = (content?: MessageContent): FormattedText | undefined =>
  content && 'text' in content && content.text !== '' ? content : undefined;

export const runsOf = ({ text, runs }: FormattedText) => runs ?? [{ text }];

export const plainTextOf = (runs: TextRun[]) =>
  runs.map(run => run.text).join('');

export const hasSpoiler = ({ runs = [] }: FormattedText) =>
  runs.some(run => run.format?.isSpoiler);

/** Keeps the shape of the words and nothing else, for screen readers too. */
export const masked = (text: string) => text.replace(/\S/gu, '•');

export const withSpoilersMasked = (source: FormattedText) =>
  runsOf(source)
    .map(({ text, format }) => (format?.isSpoiler ? masked(text) : text))
    .join('');

export const isSameText = (a: FormattedText, b?: FormattedText) =>
  a === b ||
  (a.text === b?.text && JSON.stringify(a.runs) === JSON.stringify(b.runs));

export interface TextBlock {
  kind: 'prose' | 'quote' | 'code';
  runs: TextRun[];
}

function blockKindOf({ format }: TextRun): TextBlock['kind'] {
  if (format?.isQuote) return 'quote';
  return format?.isCodeBlock ? 'code' : 'prose';
}

/** Each block starts its own line, so the line break on either side of one is dropped. */
export function toBlocks(runs: TextRun[]) {
  const kinds = runs.map(blockKindOf);
  const blocks: TextBlock[] = [];
  runs.forEach(({ text, format }, index) => {
    const kind = kinds[index];
    if (kind !== kinds[index - 1]) {
      blocks.push({ kind, runs: [] });
      if (index > 0) text = text.replace(/^\n/, '');
    }
    if (kind !== (kinds.at(index + 1) ?? kind)) text = text.replace(/\n$/, '');
    if (text) blocks[blocks.length - 1].runs.push({ text, format });
  });
  return blocks.filter(block => block.runs.length > 0);
}
