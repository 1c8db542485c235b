import { filesize } from 'filesize';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Enough of a text for a one-line preview, never cut inside an emoji's pair. */
export const oneLine = (text: string) =>
  (/^.{0,200}/su.exec(text.trimStart())?.[0] ?? '').replace(/\s+/g, ' ');

/** As Telegram counts: an emoji made of two UTF-16 units is one character. */
export const countCharacters = (text: string) => [...text].length;

/** At most `limit` characters, never parting a letter from its accent or an emoji's parts. */
export function cutText(text: string, limit: number) {
  if (text.length <= limit) return text;
  let end = 0;
  for (const grapheme of splitGraphemes(text)) {
    limit -= countCharacters(grapheme);
    if (limit < 0) break;
    end += grapheme.length;
  }
  return text.slice(0, end);
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** By its first letter, as Unicode decides a paragraph's direction. */
export const isRightToLeft = (text: string) =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** Keeps a right-to-left name from reversing the left-to-right line around it. */
export const isolated = (text: string) =>
  isRightToLeft(text) ? `\u200e\u2068${text}\u2069` : text;

/** Telegram's ❤ and its like lack the mark that stops phones drawing them as black type. */
export const inColour = (emoji: string) =>
  emoji.replace(/[\u2600-\u27bf](?!\ufe0f)/g, '$&\ufe0f');

/** A name or username as typed, in the form that Telegram searches for. */
export const toNameQuery = (typed: string) => typed.trim().replace(/^@/, '');

export function sortByName<Item>(
  items: Item[],
  nameOf: (item: Item) => string,
) {
  const collator = new Intl.Collator();
  return items
    .map(item => ({ item, name: nameOf(item) }))
    .sort((a, b) => collator.compare(a.name, b.name))
    .map(({ item }) => item);
}

export const formatSize = (bytes: number) => filesize(bytes, { round: 1 });
