import { strFromU8, strToU8 } from 'fflate';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { THEME_PAYLOAD_MAX_LENGTH } from '../../config/limits';
import { SLOTS, type NamedPalette } from '../../types/theme';
import { textAt, valueAt } from '../json';
import { mapSlots, readTheme } from './form';

const VERSION = 1;
const IS_URL_SAFE = true;

export function encodeTheme({ name, colors }: NamedPalette) {
  const json = { v: VERSION, name, colors: SLOTS.map(slot => colors[slot]) };
  return fromByteArray(strToU8(JSON.stringify(json)), IS_URL_SAFE);
}

function unpack(payload: string): unknown {
  try {
    return JSON.parse(strFromU8(toByteArray(payload)));
  } catch {
    return undefined;
  }
}

/** Nothing unless the payload holds a whole, valid theme. */
export function decodeTheme(payload: string) {
  if (payload.length > THEME_PAYLOAD_MAX_LENGTH) return undefined;
  const json = unpack(payload);
  if (
    valueAt(json, 'v') !== VERSION ||
    valueAt(json, 'colors', 'length') !== SLOTS.length
  )
    return undefined;
  return readTheme({
    name: textAt(json, 'name'),
    colors: mapSlots((_, index) => textAt(json, 'colors', index)),
  });
}
