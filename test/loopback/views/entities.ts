import type { Content } from '../model';

const DETECTED = [
  ['messageEntityUrl', /https:\/\/\S*\w/g],
  ['messageEntityMention', /(?<!\S)@\w{4,}/g],
  ['messageEntityHashtag', /(?<!\S)#[a-z]\w*/gi],
  ['messageEntityBotCommand', /(?<!\S)\/\w+(@\w+)?/g],
] as const;

/** The sender's formatting, and what a server finds in the words by itself. */
export function entitiesView({ text = '', entities = [] }: Content) {
  const found = DETECTED.flatMap(([_, pattern]) =>
    [...text.matchAll(pattern)].map(match => ({
      _,
      offset: match.index,
      length: match[0].length,
    })),
  );
  const isPlainAt = (place: number) =>
    entities.every(
      ({ offset = 0, length = 0 }) =>
        place < offset || place >= offset + length,
    );
  return [...entities, ...found.filter(({ offset }) => isPlainAt(offset))];
}
