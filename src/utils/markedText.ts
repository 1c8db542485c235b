// Changes to text that is being written, with its marks kept on their words.
import type { MarkedText, TextMark } from '../types/text';
import { cutText } from './text';

/** Never before indentation, which Telegram would trim from the next part. */
const BREAKS = [/^.*\n\n(?=\S)/s, /^.*\n(?=\S)/s, /^.*\S (?=\S)/s];

const sharedLength = (a: string[], b: string[]) => {
  const firstChange = a.findIndex((character, index) => character !== b[index]);
  return a.slice(0, firstChange < 0 ? undefined : firstChange).join('').length;
};

/**
 * After one keystroke, paste or cut. Formatting stretches over a change inside it.
 * A mention whose name has changed is dropped: it would alert someone unseen.
 */
export function retyped(
  { text: old, marks = [] }: MarkedText,
  text: string,
): MarkedText {
  if (marks.length === 0) return { text };
  // By whole characters, since two emoji can share a half.
  const [was, now] = [[...old], [...text]];
  const head = sharedLength(was, now);
  const tail = sharedLength(was.reverse(), now.reverse());
  const growth = text.length - old.length;
  const tailStart = old.length - tail;
  return {
    text,
    marks: marks.flatMap(mark => {
      const end = mark.offset + mark.length;
      if (end <= head) return mark;
      if (mark.offset >= tailStart)
        return { ...mark, offset: mark.offset + growth };
      const offset = mark.offset < head ? mark.offset : tailStart + growth;
      const length = (end > tailStart ? end + growth : head) - offset;
      return 'userId' in mark || length <= 0 ? [] : { ...mark, offset, length };
    }),
  };
}

export function sliceOf(
  { text, marks = [] }: MarkedText,
  from: number,
  to = text.length,
): MarkedText {
  return {
    text: text.slice(from, to),
    marks: marks.flatMap(mark => {
      const start = Math.max(mark.offset, from);
      const length = Math.min(mark.offset + mark.length, to) - start;
      return length > 0 ? { ...mark, offset: start - from, length } : [];
    }),
  };
}

/** Empty parts are left out. */
export function joined(parts: MarkedText[], separator = ''): MarkedText {
  let text = '';
  const marks: TextMark[] = [];
  for (const part of parts) {
    if (text && part.text) text += separator;
    for (const mark of part.marks ?? [])
      marks.push({ ...mark, offset: mark.offset + text.length });
    text += part.text;
  }
  return { text, marks };
}

/** Parts of at most `limit` characters, ending at a paragraph, line or word where one is near. */
export function splitToFit(whole: MarkedText, limit: number) {
  const parts: MarkedText[] = [];
  for (let from = 0; from < whole.text.length;) {
    // A character is at most two units, so this holds more than one part if more is left.
    const ahead = whole.text.slice(from, from + 2 * (limit + 1));
    // A letter with thousands of accents fits nowhere whole.
    const fitting =
      cutText(ahead, limit) || [...ahead].slice(0, limit).join('');
    const length =
      (fitting === ahead ? [] : BREAKS)
        .map(pattern => pattern.exec(fitting)?.[0].length ?? 0)
        .find(each => each > fitting.length / 2) ?? fitting.length;
    parts.push(sliceOf(whole, from, from + length));
    from += length;
  }
  return parts;
}
