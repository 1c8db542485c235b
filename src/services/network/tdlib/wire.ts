// TDLib tags objects with "@type"; its generated types call that key "_".
// Quotes inside JSON strings are escaped, so these patterns can only match keys.
import type * as Td from 'tdlib-types';

export type Reply = { _: string; '@extra': number };
type Incoming = Td.Update | Reply;

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** TDLib refuses half of a surrogate pair, and can abort on one. */
const wellFormed = (_key: string, value: unknown) =>
  typeof value === 'string'
    ? value.replace(SURROGATES, match =>
        match.length === 2 ? match : '\ufffd',
      )
    : value;

export const encodeRequest = (request: Td.$Function, id: number) =>
  JSON.stringify({ ...request, '@extra': id }, wellFormed).replaceAll(
    '"_":',
    '"@type":',
  );

export const decodeBatch = (json: string): Incoming[] =>
  JSON.parse(json.replaceAll('"@type":', '"_":'));
