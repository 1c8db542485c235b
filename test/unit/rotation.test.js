import fc from 'fast-check';
import { hasQuarterTurn } from '../../src/utils/media/rotation';
import { recording, turnedVideo } from '../support/sampleFiles';

async function inspect(bytes) {
  const read = jest.fn(async (at, length) => bytes.subarray(at, at + length));
  const isTurned = await hasQuarterTurn(read, bytes.length);
  return { isTurned, reads: read.mock.calls };
}

test('the turn is found, also behind a box with a 64-bit size', async () => {
  const wide = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14data', 'latin1');
  const turnOf = async (...parts) =>
    (await inspect(Buffer.concat(parts))).isTurned;
  expect(await turnOf(turnedVideo())).toBe(true);
  expect(await turnOf(wide, turnedVideo())).toBe(true);
  expect(await turnOf(recording('flight.mp4'))).toBe(false);
  expect(await turnOf(recording('call.ogg'))).toBe(false);
});

test('a damaged or cut video takes few reads, all inside it', async () => {
  const place = fc.nat(turnedVideo().length - 1);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(place, fc.nat(255)), { size: 'medium' }),
      fc.option(place, { nil: undefined, freq: 2 }),
      async (damage, length) => {
        const bytes = turnedVideo().subarray(0, length);
        for (const [at, value] of damage) bytes[at] = value;
        const { reads } = await inspect(bytes);
        expect(reads.length).toBeLessThan(20);
        for (const [at, count] of reads)
          expect(at + count).toBeLessThanOrEqual(bytes.length);
      },
    ),
  );
});
