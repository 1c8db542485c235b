// TDLib tags objects with "@type"; its generated types call that key "_".
import type * as Td from 'tdlib-types';

export type Reply = { _: string; '@extra'?: number; '@client_id'?: number };
type Incoming = Td.Update | Required<Reply>;

// JSON escapes a surrogate only when it stands alone. Backslashes match so as to be skipped.
const HALF_PAIR_OR_BACKSLASH = /\\ud[89a-f]..|(\\\\)/g;

/** TDLib refuses half of a surrogate pair, and can abort on one. */
const wellFormed = (json: string) =>
  json.includes('\\')
    ? json.replace(HALF_PAIR_OR_BACKSLASH, (_, kept = '\ufffd') => kept)
    : json;

/** A request has few fields and can have long texts, so copying it beats searching its JSON. */
function tagged(object: object) {
  const copy = (Array.isArray(object) ? [] : {}) as Record<string, unknown>;
  for (const key in object) {
    const value: unknown = object[key as keyof object];
    copy[key === '_' ? '@type' : key] =
      value && typeof value === 'object' ? tagged(value) : value;
  }
  return copy;
}

export function encodeRequest(request: Td.$Function, id: number) {
  const copy = tagged(request);
  copy['@extra'] = id;
  return wellFormed(JSON.stringify(copy));
}

/** Quotes inside JSON strings are escaped, so only keys can match. */
export const decodeBatch = (json: string): Incoming[] =>
  JSON.parse(json.replaceAll('"@type":', '"_":'));
