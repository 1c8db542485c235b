import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export const recording = name => readFileSync(`dev/world/art/${name}`);

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'blue' } });

/** Stored as 4000×3000 with a quarter turn and a location. Upright, its top is red. */
export const turnedPhoto = () =>
  picture(2000, 3000)
    .extend({ left: 2000, background: 'red' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 58/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

/** Stored as 32×18, with the quarter turn that ffmpeg's -display_rotation writes. */
export const turnedVideo = () => readFileSync('test/support/turned.mov');

export const UPRIGHT = {
  width: 1920,
  height: 2560,
  hasExif: false,
  isTopRed: true,
};

export async function inspectPhoto(input) {
  const { width, height, exif } = await sharp(input).metadata();
  const corner = { left: width - 1, top: 0, width: 1, height: 1 };
  const [red] = await sharp(input).extract(corner).raw().toBuffer();
  return { width, height, hasExif: Boolean(exif), isTopRed: red > 200 };
}

export const randomDocument = (name, size = 3000) => ({
  kind: 'document',
  name,
  bytes: randomBytes(size),
});
