import type { TextRun } from '../types/text';
import { plainTextOf } from './runs';

const WORD = /[\p{L}\p{N}\p{M}]+|\p{Extended_Pictographic}/gu;
const ENDS_IN_WORD = /[\p{L}\p{N}]$/u;

/** Without case and accents, as a search reads text. */
const fold = (character: string) =>
  character
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Whether each UTF-16 unit of `text` belongs to a word of `query`. */
function findMatches(text: string, query: string) {
  let folded = '';
  /** For each unit of `folded`, where its character starts in `text`. */
  const places: number[] = [];
  let place = 0;
  for (const character of text) {
    folded += fold(character);
    while (places.length < folded.length) places.push(place);
    place += character.length;
  }
  function placeAfter(end: number) {
    while (places[end] === places[end - 1]) end++;
    return places.at(end);
  }

  const isMatch = Array<boolean>(text.length).fill(false);
  for (const word of new Set([...query].map(fold).join('').match(WORD))) {
    const found: number[] = [];
    for (let at = 0; (at = folded.indexOf(word, at)) >= 0; at += word.length)
      found.push(at);
    // The server matches the starts of words, but some scripts have no spaces.
    const starts = found.filter(
      at => !ENDS_IN_WORD.test(folded.slice(Math.max(at - 2, 0), at)),
    );
    for (const at of starts.length > 0 ? starts : found)
      isMatch.fill(true, places[at], placeAfter(at + word.length));
  }
  return isMatch;
}

/** The same text, with the words of `query` in runs of their own. */
export function withMatches(runs: TextRun[], query: string) {
  const isMatch = findMatches(plainTextOf(runs), query);
  const pieces: TextRun[] = [];
  let start = 0;
  for (const { text, format } of runs) {
    for (let from = 0, to = 1; from < text.length; to++) {
      if (to < text.length && isMatch[start + to] === isMatch[start + from])
        continue;
      pieces.push({
        text: text.slice(from, to),
        format: isMatch[start + from] ? { ...format, isMatch: true } : format,
      });
      from = to;
    }
    start += text.length;
  }
  return pieces;
}
