import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { inAlbums } from '../../src/utils/media/album';
import { unpackAnimation } from '../../src/utils/media/animation';
import { addressOf, plainFileName } from '../../src/utils/media/fileName';
import {
  packWaveform,
  toWaveform,
  unpackWaveform,
} from '../../src/utils/media/waveform';
import { BLANK_POLL, readPoll, withOption } from '../../src/utils/pollForm';

describe('a waveform', () => {
  test('is packed five bits to a sample, lowest bit first', () => {
    expect([...packWaveform([31, 0, 31, 1])]).toEqual([
      0b00011111, 0b11111100, 0,
    ]);
  });

  test('has 100 samples that peak at 31, and survives packing', () => {
    const levels = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), {
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(levels, heard => {
        const samples = toWaveform(heard);
        expect(samples).toHaveLength(100);
        expect(Math.max(...samples)).toBe(heard.some(Boolean) ? 31 : 0);
        expect(unpackWaveform(packWaveform(samples))).toEqual(samples);
      }),
    );
  });
});

describe('a file name', () => {
  test.each([
    ['../../td.binlog', '.._.._td.binlog'],
    ['..', 'file'],
    ['  ', 'file'],
    ['holiday\u202egpj.apk', 'holidaygpj.apk'],
    ['50% off #1 (final) 🐦.pdf', '50% off #1 (final) 🐦.pdf'],
  ])('%j is shown and sent as %j', (name, plain) => {
    expect(plainFileName(name)).toBe(plain);
  });

  test('stays one name inside its folder, also in an address', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'./\\%#? \0\n'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), name => {
        const plain = plainFileName(name);
        const { pathname } = new URL(addressOf('file://', `/folder/${plain}`));
        expect(pathname.split('/').map(decodeURIComponent)).toEqual([
          '',
          'folder',
          plain,
        ]);
        expect(plain).not.toBe('');
      }),
    );
  });
});

describe('an animation', () => {
  const shapes = {
    v: '5.5.2',
    fr: 60,
    ip: 0,
    op: 60,
    w: 512,
    h: 512,
    assets: [],
    layers: [{ nm: 'крыло' }],
  };
  const unpack = fields =>
    unpackAnimation(gzipSync(JSON.stringify({ ...shapes, ...fields })));

  test('keeps its shapes, and nothing that a player would fetch', () => {
    const url = 'https://tracker.example/';
    expect(unpack({ uri: url, fonts: { list: [{ fPath: url }] } })).toEqual(
      shapes,
    );
    for (const asset of [{ p: url }, { p: url, layers: [] }])
      expect(() => unpack({ assets: [asset] })).toThrow('shapes');
  });

  test('that unpacks to 50 MB is refused', () => {
    expect(() => unpack({ nm: ' '.repeat(50e6) })).toThrow('Too large');
  });

  test('that is cut short or is noise is refused, or comes out whole', () => {
    const whole = gzipSync(JSON.stringify(shapes));
    const cut = fc.nat(whole.length).map(end => whole.subarray(0, end));
    const outcomeOf = bytes => {
      try {
        return unpackAnimation(bytes);
      } catch {
        return 'refused';
      }
    };
    fc.assert(
      fc.property(fc.oneof(cut, fc.uint8Array()), bytes => {
        expect(['refused', shapes]).toContainEqual(outcomeOf(bytes));
      }),
    );
  });
});

test('files go in order, in albums that Telegram accepts', () => {
  const sizesOf = kinds =>
    inAlbums(kinds.map(kind => ({ kind }))).map(album => album.length);
  expect(
    sizesOf([
      ...Array(11).fill('photo'),
      'video',
      'gif',
      'gif',
      'document',
      'document',
    ]),
  ).toEqual([10, 2, 1, 1, 2]);
  const kind = fc.constantFrom('photo', 'video', 'gif', 'document', 'voice');
  fc.assert(
    fc.property(fc.array(fc.record({ kind }), { size: 'medium' }), uploads => {
      const albums = inAlbums(uploads);
      expect(albums.flat()).toEqual(uploads);
      for (const album of albums)
        expect(album.map(each => each.kind).join('')).toMatch(
          /^((photo|video){1,10}|(document){1,10}|gif|voice)$/,
        );
    }),
  );
});

describe('a new poll', () => {
  const form = {
    ...BLANK_POLL,
    question: ' Lunch? ',
    options: ['', ' Soup', 'Pie ', ''],
  };

  test('drops blank options, and its right answer moves with them', () => {
    expect(readPoll({ ...form, mode: 'quiz', correctIndex: 2 })).toEqual({
      question: 'Lunch?',
      options: ['Soup', 'Pie'],
      isAnonymous: true,
      allowsMany: false,
      correctIndex: 1,
    });
  });

  test.each([
    [{ at: 'question', reason: 'noQuestion' }, { question: ' ' }],
    [
      { at: 'question', reason: 'tooLong', count: 1 },
      { question: '🐦'.repeat(256) },
    ],
    [{ at: 0, reason: 'tooFew' }, { options: [' ', 'Pie'] }],
    [{ at: 1, reason: 'repeated' }, { options: ['Pie', 'Pie '] }],
    [
      { at: 1, reason: 'tooLong', count: 2 },
      { options: ['a', 'b'.repeat(102)] },
    ],
    [
      { at: 'answer', reason: 'noAnswer' },
      { mode: 'quiz', correctIndex: 0 },
    ],
  ])('is refused with %j', (problem, changes) => {
    expect(readPoll({ ...form, ...changes })).toEqual(problem);
  });

  test('offers fields up to the twelfth', () => {
    let { options } = BLANK_POLL;
    for (let index = 0; index < options.length; index++)
      options = withOption(options, index, 'x');
    expect(options).toHaveLength(12);
  });
});
