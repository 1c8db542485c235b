// An animated sticker is gzipped Lottie, written by a stranger.
import { DecodeUTF8, Gunzip } from 'fflate';
import { ANIMATION_MAX_LENGTH } from '../../config/limits';
import type { Animation } from '../../types/media';

/** Each step can unpack to a thousand times this. */
const STEP_BYTES = 1024;

function unzipped(bytes: Uint8Array) {
  let text = '';
  const decoder = new DecodeUTF8(part => (text += part));
  const gunzip = new Gunzip((part, isLast) => decoder.push(part, isLast));
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    gunzip.push(bytes.subarray(at, end), end >= bytes.length);
    if (text.length > ANIMATION_MAX_LENGTH) throw new Error('Too large');
  }
  return text;
}

const hasLayers = (value?: { layers?: unknown }) =>
  Array.isArray(value?.layers);

/**
 * Throws if it is damaged or too large. Only shapes are kept, because a player
 * would fetch the pictures, fonts or `uri` that an animation names.
 */
export function unpackAnimation(bytes: Uint8Array): Animation {
  const whole: Animation = JSON.parse(unzipped(bytes));
  const { v, fr, ip, op, w, h, layers, assets = [] } = whole;
  const isSound =
    [fr, op - ip, w, h].every(value => Number.isFinite(value) && value > 0) &&
    [whole, ...assets].every(part => hasLayers(part) && !('p' in part));
  if (!isSound) throw new Error('Not an animation of shapes');
  return { v, fr, ip, op, w, h, layers, assets };
}
