// Most voice notes are Opus in Ogg, and iOS plays Opus only in CAF. The packets
// are moved from one container to the other without being decoded.
import { strFromU8, strToU8 } from 'fflate';

const SAMPLE_RATE = 48_000;
const PAGE_HEADER_BYTES = 27;
const FULL_SEGMENT = 255;

const hasTag = (bytes: Uint8Array, at: number, tag: string) =>
  strFromU8(bytes.subarray(at, at + tag.length), true) === tag;
const sum = (values: Iterable<number>) =>
  [...values].reduce((total, value) => total + value, 0);

/** This much of a file's start is enough for `isOggOpus`. */
export const OGG_OPUS_SIGNATURE_BYTES = 36;
export const isOggOpus = (bytes: Uint8Array) =>
  hasTag(bytes, 0, 'OggS') && hasTag(bytes, PAGE_HEADER_BYTES + 1, 'OpusHead');

/** Every packet end to end, and the length of each. Stops at a broken page. */
function readPackets(ogg: Uint8Array) {
  const stream = new Uint8Array(ogg.length);
  const lengths: number[] = [];
  let [at, filled, length] = [0, 0, 0];
  while (hasTag(ogg, at, 'OggS')) {
    const start = at + PAGE_HEADER_BYTES + ogg[at + PAGE_HEADER_BYTES - 1];
    const segments = ogg.subarray(at + PAGE_HEADER_BYTES, start);
    at = start + sum(segments);
    if (!(at <= ogg.length)) break;
    stream.set(ogg.subarray(start, at), filled);
    filled += at - start;
    for (const segment of segments) {
      length += segment;
      if (segment === FULL_SEGMENT) continue;
      if (length > 0) lengths.push(length);
      length = 0;
    }
  }
  return { stream, lengths };
}

/** From a packet's first two bytes (RFC 6716, section 3.1). */
function samplesIn(toc: number, second: number) {
  const config = toc >> 3;
  const frameCount = [1, 2, 2, second & 63][toc & 3];
  if (config < 12) return frameCount * [480, 960, 1920, 2880][config % 4];
  return frameCount * (config < 16 ? 480 << (config % 2) : 120 << (config % 4));
}

const uint32 = (value: number) => [24, 16, 8, 0].map(by => value >>> by);
const uint64 = (value: number) => [0, 0, 0, 0, ...uint32(value)];
const chunkHeader = (tag: string, size: number) => [
  ...strToU8(tag),
  ...uint64(size),
];

function float64(value: number) {
  const bytes = new Uint8Array(8);
  new DataView(bytes.buffer).setFloat64(0, value);
  return bytes;
}

/** Seven bits to a byte, the highest first. */
function varint(value: number) {
  const bytes = [value & 127];
  while ((value >>= 7) > 0) bytes.unshift((value & 127) | 128);
  return bytes;
}

export function oggToCaf(ogg: Uint8Array) {
  const { stream, lengths } = readPackets(ogg);
  const [headLength, tagsLength, ...packets] = lengths;
  if (packets.length === 0) throw new Error('The file holds no sound');
  const channels = stream[9];
  const preSkip = stream[10] | (stream[11] << 8);

  let end = headLength + tagsLength;
  const samples = packets.map(length => {
    end += length;
    return samplesIn(stream[end - length], stream[end - length + 1]);
  });
  const sound = stream.subarray(headLength + tagsLength, end);
  // Where packets differ in duration, the table gives each one's.
  const isEven = samples.every(count => count === samples[0]);
  const table = packets.flatMap((length, index) =>
    isEven ? varint(length) : [...varint(length), ...varint(samples[index])],
  );

  const header = [
    ...strToU8('caff'),
    ...[0, 1, 0, 0],
    ...chunkHeader('desc', 32),
    ...float64(SAMPLE_RATE),
    ...strToU8('opus'),
    // Flags, bytes and frames in a packet, channels, bits in a sample.
    ...[0, 0, isEven ? samples[0] : 0, channels, 0].flatMap(uint32),
    ...chunkHeader('pakt', 24 + table.length),
    ...[packets.length, Math.max(sum(samples) - preSkip, 0)].flatMap(uint64),
    ...[preSkip, 0].flatMap(uint32),
    ...table,
    ...chunkHeader('data', 4 + sound.length),
    ...uint32(0),
  ];
  const caf = new Uint8Array(header.length + sound.length);
  caf.set(header);
  caf.set(sound, header.length);
  return caf;
}
