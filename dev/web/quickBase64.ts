// In place of react-native-quick-base64, which is native. As there, decoding
// takes either alphabet and needs no padding.
import * as base64 from 'base64-js';

export function fromByteArray(bytes: Uint8Array, isUrlSafe = false) {
  const text = base64.fromByteArray(bytes);
  return isUrlSafe
    ? text.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
    : text;
}

export const toByteArray = (text: string) =>
  base64.toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '='));
