import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packWaveform, toWaveform } from '../../src/utils/media/waveform';
import type { FileSeed } from '../../test/loopback/mediaSeeds';
import type { LoopbackHost } from '../../test/tdlib/host';
import { CALL, FLIGHT, TUNE } from './art/recordings';
import { scenery } from './art/scenery';
import { drawStickers } from './art/stickers';

const bytesOf = ({ name }: { name: string }) =>
  readFileSync(join(__dirname, 'art', name), 'base64');

export const jpegOf = async (...scene: Parameters<typeof scenery>) =>
  (
    await scenery(...scene)
      .jpeg({ quality: 90 })
      .toBuffer()
  ).toString('base64');

/** The loudness that encode.ts gives the call. */
const callLevels = Array.from({ length: CALL.duration * 100 }, (_, step) =>
  Math.abs(Math.sin(step * 0.013) * Math.sin(step * 0.04)),
);

export async function drawFiles() {
  const photo = async (
    ...scene: Parameters<typeof scenery>
  ): Promise<FileSeed> => ({
    kind: 'photo',
    bytes: await jpegOf(...scene),
  });
  const flight = {
    ...FLIGHT,
    mimeType: 'video/mp4',
    bytes: bytesOf(FLIGHT),
    thumbnail: await jpegOf(FLIGHT.variant, 320, 320),
  };
  return {
    dawn: await photo(0, 1600, 1066),
    noon: await photo(1, 1200, 1200),
    night: await photo(3, 1066, 1600),
    mist: await photo(4, 1600, 900),
    video: { kind: 'video', ...flight },
    gif: { kind: 'gif', ...flight },
    roundVideo: { kind: 'roundVideo', ...flight },
    voice: {
      kind: 'voice',
      ...CALL,
      mimeType: 'audio/ogg',
      bytes: bytesOf(CALL),
      waveform: Buffer.from(packWaveform(toWaveform(callLevels))).toString(
        'base64',
      ),
    },
    tune: {
      kind: 'audio',
      ...TUNE,
      mimeType: 'audio/mpeg',
      bytes: bytesOf(TUNE),
      title: 'Low Water',
      performer: 'Jonas Weber',
    },
    counts: {
      kind: 'document',
      mimeType: 'text/csv',
      fileName: 'Monthly count.csv',
      bytes: btoa('species,count\nknot,4200\nbrent goose,860\ncurlew,310\n'),
    },
  } satisfies Record<string, FileSeed>;
}

export type FileName =
  keyof Awaited<ReturnType<typeof drawFiles>> | 'sticker' | 'dancer';

/** Resolves with what a message's `file` is set to, for each name. */
export async function seedMedia(server: LoopbackHost['server']) {
  const [files, stickers] = await Promise.all([drawFiles(), drawStickers()]);
  const [sticker] = await server.addStickerSet(stickers.still);
  const [dancer] = await server.addStickerSet(stickers.moving);
  await server.addStickerSet(stickers.emoji);
  const added = await Promise.all(
    Object.entries(files).map(async ([name, seed]) => [
      name,
      await server.addFile(seed),
    ]),
  );
  const ids: Record<FileName, number> = {
    ...Object.fromEntries(added),
    sticker,
    dancer,
  };
  return ids;
}
