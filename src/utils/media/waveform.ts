export const WAVEFORM_PEAK = 31;
const BITS = 5;

/** The loudest value in each of `count` equal stretches. */
export function resampled(values: number[], count: number) {
  const edge = (index: number) => Math.floor((index * values.length) / count);
  return Array.from({ length: count }, (_, index) =>
    Math.max(
      0,
      ...values.slice(edge(index), Math.max(edge(index + 1), edge(index) + 1)),
    ),
  );
}

/** From amplitudes of any scale, to Telegram's 100 samples. */
export function toWaveform(levels: number[]) {
  const samples = resampled(levels, 100);
  const loudest = Math.max(...samples) || 1;
  return samples.map(level => Math.round((level / loudest) * WAVEFORM_PEAK));
}

/** Five bits to a sample, the lowest bit first. */
export function packWaveform(samples: number[]) {
  const bytes = new Uint8Array(Math.ceil((samples.length * BITS) / 8));
  samples.forEach((sample, index) => {
    const at = index * BITS;
    const shifted = sample << (at % 8);
    bytes[at >> 3] |= shifted;
    if (shifted > 0xff) bytes[(at >> 3) + 1] |= shifted >> 8;
  });
  return bytes;
}

export const unpackWaveform = (bytes: Uint8Array) =>
  Array.from({ length: Math.floor((bytes.length * 8) / BITS) }, (_, index) => {
    const at = index * BITS;
    const pair = bytes[at >> 3] | (bytes[(at >> 3) + 1] << 8);
    return (pair >> (at % 8)) & WAVEFORM_PEAK;
  });
