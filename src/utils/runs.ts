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
