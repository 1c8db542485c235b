// Changes to text that is being written, with its marks kept on their words.
import type { MarkedText, TextMark, TextRange } from '../types/text';
import { carryRanges } from './carryRanges';
import { cutText } from './text';

const wordsAt = (text: string, { offset, length }: TextRange) =>
  text.slice(offset, offset + length);

/** A mention whose name has been changed is dropped: it would alert someone unseen. */
export function retyped(before: MarkedText, text: string): MarkedText {
  const old = (before.marks ?? []).map(mark => ({
    offset: mark.offset,
    length: mark.length,
    mark,
  }));
  const marks = carryRanges(old, before.text, text).flatMap(
    ({ mark, ...range }) =>
      'userId' in mark && wordsAt(text, range) !== wordsAt(before.text, mark)
        ? []
        : { ...mark, ...range },
  );
  return { text, marks };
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
    const breaks = fitting === ahead ? [] : ['\n\n', '\n', ' '];
    const length =
      breaks
        .filter(gap => fitting.includes(gap, fitting.length / 2))
        .map(gap => fitting.lastIndexOf(gap) + gap.length)
        .at(0) ?? fitting.length;
    parts.push(sliceOf(whole, from, from + length));
    from += length;
  }
  return parts;
}
