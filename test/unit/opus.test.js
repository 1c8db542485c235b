import fc from 'fast-check';
import { isOggOpus, oggToCaf } from '../../src/utils/media/opus';
import { recording } from '../support/sampleFiles';

/** Follows Apple's CAF specification. */
function readCaf(bytes) {
  const caf = Buffer.from(bytes);
  const chunks = {};
  for (let at = 8, size; at < caf.length; at += 12 + size) {
    size = Number(caf.readBigInt64BE(at + 4));
    chunks[caf.toString('latin1', at, at + 4)] = caf.subarray(
      at + 12,
      at + 12 + size,
    );
  }
  const { desc, pakt, data } = chunks;
  const table = [0];
  for (const byte of pakt.subarray(24)) {
    table.push(table.pop() * 128 + (byte % 128));
    if (byte < 128) table.push(0);
  }
  return {
    format: caf.toString('latin1', 0, 4) + desc.toString('latin1', 8, 12),
    rate: desc.readDoubleBE(0),
    framesPerPacket: desc.readUInt32BE(20),
    channels: desc.readUInt32BE(24),
    packetCount: Number(pakt.readBigInt64BE(0)),
    frameCount: Number(pakt.readBigInt64BE(8)),
    table: table.slice(0, -1),
    sound: data.subarray(4),
  };
}

/** A packet can run on from one page to the next. */
function writeOgg(packets, segmentsPerPage) {
  const head = Buffer.concat([
    Buffer.from('OpusHead\x01\x02'),
    Buffer.alloc(9),
  ]);
  const segmentsOf = packet =>
    Array.from({ length: Math.floor(packet.length / 255) + 1 }, (_, index) =>
      packet.subarray(index * 255, (index + 1) * 255),
    );
  const pageOf = segments => [
    Buffer.from('OggS'),
    Buffer.alloc(22),
    Buffer.of(segments.length, ...segments.map(each => each.length)),
    ...segments,
  ];
  const rest = [Buffer.from('OpusTags'), ...packets].flatMap(segmentsOf);
  const parts = pageOf([head]);
  while (rest.length) parts.push(...pageOf(rest.splice(0, segmentsPerPage)));
  return Buffer.concat(parts);
}

test('a real note keeps its channels and length', () => {
  const ogg = recording('call.ogg');
  expect([ogg, recording('tune.mp3')].map(isOggOpus)).toEqual([true, false]);
  const caf = readCaf(oggToCaf(ogg));
  expect(caf).toMatchObject({
    format: 'caffopus',
    rate: 48_000,
    channels: 1,
    framesPerPacket: 960,
    packetCount: 351,
  });
  expect(caf.frameCount / caf.rate).toBeCloseTo(7, 1);
});

test('every packet comes through with its duration, however the pages fall', () => {
  // A first byte, and the frames that it stands for.
  const kinds = fc.constantFrom(
    [0x08, 960],
    [0x18, 2880],
    [0x70, 480],
    [0xe0, 120],
    [0xf9, 1920],
    [0xfb, 2880],
  );
  const packet = fc.tuple(
    kinds,
    fc.constantFrom(2, 127, 128, 254, 255, 510, 900),
  );
  fc.assert(
    fc.property(
      fc.array(packet, { minLength: 1 }),
      fc.integer({ min: 1, max: 6 }),
      (shapes, segmentsPerPage) => {
        const packets = shapes.map(([[first], length], index) =>
          Buffer.concat([Buffer.of(first, 3), Buffer.alloc(length - 2, index)]),
        );
        const frames = shapes.map(([[, count]]) => count);
        const isEven = new Set(frames).size === 1;
        expect(
          readCaf(oggToCaf(writeOgg(packets, segmentsPerPage))),
        ).toMatchObject({
          channels: 2,
          framesPerPacket: isEven ? frames[0] : 0,
          frameCount: frames.reduce((a, b) => a + b),
          table: packets.flatMap(({ length }, index) =>
            isEven ? length : [length, frames[index]],
          ),
          sound: Buffer.concat(packets),
        });
      },
    ),
  );
});

test('a note that is cut short plays as far as it goes, or is refused', () => {
  const ogg = recording('call.ogg');
  const { sound } = readCaf(oggToCaf(ogg.subarray(0, 10_000)));
  expect(sound.length).toBeGreaterThan(5000);
  expect(readCaf(oggToCaf(ogg)).sound.indexOf(sound)).toBe(0);
  for (const end of [0, 4, 20, 40, 200])
    expect(() => oggToCaf(ogg.subarray(0, end))).toThrow('no sound');
});
