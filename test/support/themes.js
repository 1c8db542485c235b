import fc from 'fast-check';
import { SLOTS } from '../../src/types/theme';

export const REED = {
  name: 'Reed bed',
  colors: {
    primary: '#14664F',
    onPrimary: '#FFFFFF',
    background: '#EEF5EA',
    surface: '#FDFFFB',
    bubbleOut: '#1A7055',
    bubbleIn: '#DDE8D5',
    text: '#112211',
    accent: '#0B5A44',
  },
};

const anyHex = fc
  .nat(0xffffff)
  .map(value => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

/** Few distinct colours, so that slots often share one. */
export const anyPalette = fc
  .array(fc.noBias(anyHex), { minLength: 1, maxLength: 8 })
  .chain(colours =>
    fc.record(
      Object.fromEntries(
        SLOTS.map(slot => [slot, fc.constantFrom(...colours)]),
      ),
    ),
  );

/** Made as docs/themes.md says, without the app's encoder. */
export const payloadOf = ({ name, colors }, changes) =>
  Buffer.from(
    JSON.stringify({
      v: 1,
      name,
      colors: SLOTS.map(slot => colors[slot]),
      ...changes,
    }),
  ).toString('base64url');
