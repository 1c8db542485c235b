// Formatting crosses a translation as numbered markers: <m1>words</m1> round
// formatted words, and <m2/> in place of literal text. What a number stands for
// stays on the phone.
import type { TextRun } from '../../types/text';
import { plainTextOf } from '../runs';
import { countCharacters, cutText } from '../text';

const MARKER = /^<(\/)?m(\d+)( ?\/)?>$/i;
/** Markers, what is left of broken ones, and tags that would pass for a model's reasoning. */
const MARKUP =
  /(<\/?m\d+(?: ?\/)?>?|\/?m\d+\/?>|<\/?(?:think|thinking|thought)>)/i;
const HALF_ARRIVED = /<\/?(m\d* ?\/?)?$/i;

/** What one marker stands for. Marker 1 is the first slot. */
export interface MarkerSlot {
  kind: 'formatted' | 'literal';
  runs: TextRun[];
}

type Piece = MarkerSlot | { kind: 'plain'; runs: TextRun[] };

/** Splitting on MARKUP leaves words at even places and markup at odd ones. */
const isMarkupAt = (index: number) => index % 2 === 1;

function toPieces(runs: TextRun[]) {
  const pieces: Piece[] = [];
  // Someone who translates a message that is all code wants its words translated.
  const isAllCode = runs.every(({ format }) => format?.isCode);
  for (const { text: whole, format } of runs) {
    whole.split(MARKUP).forEach((text, index) => {
      if (text === '') return;
      const run = { text, format };
      const last = pieces.at(-1);
      if (!isMarkupAt(index) && (!format?.isLiteral || isAllCode))
        pieces.push({
          kind: format && text.trim() ? 'formatted' : 'plain',
          runs: [run],
        });
      else if (last?.kind === 'literal') last.runs.push(run);
      else pieces.push({ kind: 'literal', runs: [run] });
    });
  }
  return pieces;
}

function spell({ kind, runs }: Piece, number: number) {
  if (kind === 'literal') return `<m${number}/>`;
  const words = plainTextOf(runs);
  return kind === 'plain' ? words : `<m${number}>${words}</m${number}>`;
}

/** The first `length` UTF-16 units. */
function startOf(runs: TextRun[], length: number) {
  return runs.flatMap(({ text, format }) => {
    const kept = text.slice(0, length);
    length -= kept.length;
    return kept ? { text: kept, format } : [];
  });
}

/** At most `limit` characters, cut between characters and outside markers. */
export function insertMarkers(
  runs: TextRun[],
  limit: number,
): { text: string; slots: MarkerSlot[]; isCut: boolean } {
  const slots: MarkerSlot[] = [];
  let text = '';
  let room = limit;
  let taken = 0;
  for (const piece of toPieces(runs)) {
    if (piece.kind !== 'plain') slots.push(piece);
    const spelt = spell(piece, slots.length);
    const size = countCharacters(plainTextOf(piece.runs));
    room -= countCharacters(spelt);
    if (room < 0) {
      if (piece.kind !== 'literal') taken += Math.max(size + room, 0);
      const { length } = cutText(plainTextOf(runs), taken);
      return { ...insertMarkers(startOf(runs, length), limit), isCut: true };
    }
    text += spelt;
    taken += size;
  }
  return { text, slots, isCut: false };
}

/**
 * With damaged markers the runs are plain, and literal text whose marker was
 * lost comes last. An answer that is not whole may simply not have reached one.
 */
export function resolveMarkers(
  answer: string,
  slots: MarkerSlot[],
  isWhole: boolean,
) {
  const runs: TextRun[] = [];
  const unused = new Set(slots);
  let open: MarkerSlot | undefined;
  let isDamaged = false;

  const arrived = isWhole ? answer : answer.replace(HALF_ARRIVED, '');
  for (const [index, text] of arrived.split(MARKUP).entries()) {
    if (!isMarkupAt(index)) {
      if (text) runs.push({ text, format: open?.runs[0].format });
      if (open && text.trim()) unused.delete(open);
      continue;
    }
    const [, closes, number, standsAlone] = MARKER.exec(text) ?? [];
    const slot: MarkerSlot | undefined = slots[Number(number) - 1];
    if (slot?.kind === 'literal' && unused.delete(slot)) {
      runs.push(...slot.runs);
    } else if (slot?.kind === 'formatted' && !standsAlone) {
      isDamaged ||= open !== (closes ? slot : undefined);
      open = closes ? undefined : slot;
    } else {
      isDamaged = true;
    }
  }

  const lost = isWhole ? [...unused] : [];
  isDamaged ||= lost.length > 0 || (isWhole && open !== undefined);
  if (!isDamaged) return { runs, isDamaged };
  const lines = [{ runs }, ...lost.filter(slot => slot.kind === 'literal')];
  const text = lines.map(line => plainTextOf(line.runs)).join('\n');
  return { runs: [{ text }], isDamaged };
}
