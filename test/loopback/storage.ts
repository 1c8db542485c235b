// Keeps files, and describes them as Telegram does.
import { randomBytes } from 'node:crypto';
import type { tl } from '@mtcute/core';
import sharp from 'sharp';
import { DC_ID } from './api/config';
import { now } from './clock';
import { randomLong } from './mtproto/crypto';
import type { Out } from './mtproto/tl';
import { refuse } from './rpcError';
import type { World } from './world';

/** The long edge of each size that the server makes of a photo. */
const PHOTO_SIZES = { m: 320, x: 800, y: 1280 };
const ORIGINAL = 'w';

/** `versions` are named by their thumbnail type. The file itself has none. */
export function storeFile(world: World, versions: Record<string, Buffer>) {
  const id = BigInt(world.nextId());
  world.files.set(id, versions);
  return { id, accessHash: randomLong(), dcId: DC_ID };
}

const reference = () => ({ fileReference: randomBytes(8), date: now() });
const shrunk = (picture: Buffer, edge: number) =>
  sharp(picture).resize(edge, edge, { fit: 'inside' });

/** A JPEG without its header, which clients know: that of quality 20 and the standard tables. */
async function strippedSize(picture: Buffer): Promise<Out<tl.TypePhotoSize>> {
  const { data, info } = await shrunk(picture, 40)
    .jpeg({ quality: 20, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  const scan = data.indexOf('ffda000c', 0, 'hex') + 14;
  const bytes = Buffer.concat([
    Buffer.of(1, info.height, info.width),
    data.subarray(scan, -2),
  ]);
  return { _: 'photoStrippedSize', type: 'i', bytes };
}

async function sizeView([type, picture]: [string, Buffer]) {
  const { width: w, height: h } = await sharp(picture)
    .metadata()
    .catch(() => refuse(400, 'IMAGE_PROCESS_FAILED'));
  return { _: 'photoSize', type, w, h, size: picture.length } as const;
}

export async function storePhoto(world: World, picture: Buffer) {
  const { w, h } = await sizeView([ORIGINAL, picture]);
  const versions: Record<string, Buffer> = {};
  for (const [type, edge] of Object.entries(PHOTO_SIZES))
    if (edge < Math.max(w, h))
      versions[type] = await shrunk(picture, edge).jpeg().toBuffer();
  versions[ORIGINAL] = picture;
  const location = storeFile(world, versions);
  const photo: Out<tl.RawPhoto> = {
    _: 'photo',
    ...location,
    ...reference(),
    sizes: await Promise.all([
      strippedSize(picture),
      ...Object.entries(versions).map(sizeView),
    ]),
  };
  world.photos.set(location.id, photo);
  return photo;
}

export async function storeDocument(
  world: World,
  bytes: Buffer,
  description: Pick<Out<tl.RawDocument>, 'mimeType' | 'attributes'>,
  thumbnail?: Buffer,
) {
  const location = storeFile(world, {
    '': bytes,
    ...(thumbnail && { m: thumbnail }),
  });
  const isVideo = description.mimeType === 'video/mp4';
  const document = {
    _: 'document' as const,
    ...location,
    ...reference(),
    ...description,
    size: bytes.length,
    thumbs: thumbnail && [
      ...(isVideo ? [await strippedSize(thumbnail)] : []),
      await sizeView(['m', thumbnail]),
    ],
  };
  world.documents.set(location.id, document);
  return document;
}
