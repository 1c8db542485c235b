import diff from 'fast-diff';
import type { TextRange } from '../types/text';

/** A run of the old text, and the run of the new text that stands for it. */
interface Run {
  from: number;
  to: number;
  newFrom: number;
  newTo: number;
  isReplaced: boolean;
}

function alignRuns(before: string, after: string) {
  const runs: Run[] = [];
  for (const [change, { length }] of diff(before, after, undefined, true)) {
    const isReplaced = change !== diff.EQUAL;
    let run = runs.at(-1);
    if (!run || run.isReplaced !== isReplaced) {
      const { to = 0, newTo = 0 } = run ?? {};
      run = { from: to, to, newFrom: newTo, newTo, isReplaced };
      runs.push(run);
    }
    if (change !== diff.INSERT) run.to += length;
    if (change !== diff.DELETE) run.newTo += length;
  }
  return runs;
}

const occursOnce = (words: string, text: string) =>
  words !== '' && text.split(words, 3).length === 2;

/** The diff can match the first halves of two different emoji. */
const startOfCharacter = (text: string, place: number) =>
  (text.codePointAt(place - 1) ?? 0) > 0xffff ? place - 1 : place;

/** Moves ranges of `before` onto what became of their text in `after`. */
export function carryRanges<T extends TextRange>(
  ranges: T[],
  before: string,
  after: string,
): T[] {
  const runs = ranges.length > 0 ? alignRuns(before, after) : [];
  return ranges.flatMap(range => {
    const [start, end] = [range.offset, range.offset + range.length];
    // Words that survive among much rewriting are lost to the diff.
    const words = before.slice(start, end);
    if (occursOnce(words, before) && occursOnce(words, after))
      return { ...range, offset: after.indexOf(words) };
    const covered = runs.filter(
      ({ from, to, isReplaced }) =>
        from < end &&
        to > start &&
        (!isReplaced || (from >= start && to <= end)),
    );
    if (covered.length === 0) return [];
    const [first, last] = [covered[0], covered[covered.length - 1]];
    const offset = startOfCharacter(
      after,
      first.newFrom + Math.max(start - first.from, 0),
    );
    const length =
      startOfCharacter(after, last.newTo - Math.max(last.to - end, 0)) - offset;
    return length > 0 ? { ...range, offset, length } : [];
  });
}
