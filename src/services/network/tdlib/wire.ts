// TDLib tags objects with "@type"; its generated types call that key "_".
// Quotes inside JSON strings are escaped, so these patterns can only match keys.
import type * as Td from 'tdlib-types';

export type Reply = { _: string; '@extra'?: number; '@client_id'?: number };
type Incoming = Td.Update | Required<Reply>;

// JSON escapes a surrogate only when it stands alone. Backslashes match so as to be skipped.
const HALF_PAIR_OR_BACKSLASH = /\\ud[89a-f]..|(\\\\)/g;

/** TDLib refuses half of a surrogate pair, and can abort on one. */
const wellFormed = (json: string) =>
  json.includes('\\ud')
    ? json.replace(HALF_PAIR_OR_BACKSLASH, (_, kept = '\ufffd') => kept)
    : json;

export const encodeRequest = (request: Td.$Function, id: number) =>
  wellFormed(JSON.stringify({ ...request, '@extra': id })).replaceAll(
    '"_":',
    '"@type":',
  );

export const decodeBatch = (json: string): Incoming[] =>
  JSON.parse(json.replaceAll('"@type":', '"_":'));
