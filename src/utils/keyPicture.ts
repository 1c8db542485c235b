// Telegram fixes both forms, so that every app shows the same key alike.
import { toByteArray } from 'base64-js';

const SHADES = 4;
const BYTES_SHOWN = 32;

/** From a key's hash in base64: a square of 12 by 12 shades, and lines of hexadecimal. */
export function toKeyPicture(keyHash: string) {
  const bytes = [...toByteArray(keyHash)];
  const digits = bytes
    .slice(0, BYTES_SHOWN)
    .map(byte => byte.toString(16).padStart(2, '0'));
  return {
    shades: bytes.flatMap(byte =>
      [0, 1, 2, 3].map(place => Math.floor(byte / SHADES ** place) % SHADES),
    ),
    lines: digits.join(' ').match(/\w\w( \w\w){7}/g) ?? [],
  };
}
