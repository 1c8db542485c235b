import { randomBytes } from 'node:crypto';
import type { tl } from '@mtcute/core';
import { now } from '../clock';
import type { Content } from '../model';
import { randomLong } from '../mtproto/crypto';
import type { In } from '../mtproto/tl';
import { refuse } from '../rpcError';
import type { World } from '../world';
import { DC_ID } from './config';
import type { Call, Handlers } from './handlers';
import { stickerDocuments } from './stickers';

/** Joins the uploaded parts of a file and makes it downloadable. */
export function storeUpload(
  world: World,
  input: In<tl.TypeInputFile | tl.TypeInputEncryptedFile>,
) {
  if (!('parts' in input)) throw new Error(`${input._} is not implemented`);
  const parts = Array.from(
    { length: input.parts },
    (_, index) =>
      world.uploads.get(`${input.id}/${index}`) ??
      refuse(400, `FILE_PART_${index}_MISSING`),
  );
  const id = BigInt(world.nextId());
  const bytes = Buffer.concat(parts);
  world.files.set(id, bytes);
  return {
    bytes,
    size: bytes.length,
    location: { id, accessHash: randomLong(), dcId: DC_ID },
  };
}

const reference = () => ({ fileReference: randomBytes(8), date: now() });

export function storeMedia(
  world: World,
  input: In<tl.TypeInputMedia>,
): Content {
  switch (input._) {
    case 'inputMediaPoll': {
      const options = input.poll.answers.map((_, index) =>
        Buffer.from(String(index)),
      );
      const answers = input.poll.answers.map(({ text }, index) => ({
        _: 'pollAnswer' as const,
        text,
        option: options[index],
      }));
      const definition = { ...input.poll, id: BigInt(world.nextId()), answers };
      return { poll: { definition, options, votes: new Map() } };
    }
    case 'inputMediaDocument': {
      const document = 'id' in input.id && stickerDocuments.get(input.id.id);
      return {
        media: {
          _: 'messageMediaDocument',
          document: document || refuse(400, 'MEDIA_INVALID'),
        },
      };
    }
    case 'inputMediaUploadedPhoto': {
      // An upload carries no dimensions, so they are read from a PNG header.
      const { bytes, size, location } = storeUpload(world, input.file);
      const [w, h] = [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
      const sizes = [{ _: 'photoSize' as const, type: 'x', w, h, size }];
      return {
        media: {
          _: 'messageMediaPhoto',
          photo: { _: 'photo', ...location, ...reference(), sizes },
        },
      };
    }
    case 'inputMediaUploadedDocument': {
      const { size, location } = storeUpload(world, input.file);
      const { mimeType, attributes } = input;
      const document = {
        _: 'document' as const,
        ...location,
        ...reference(),
        size,
        mimeType,
        attributes,
      };
      return { media: { _: 'messageMediaDocument', document } };
    }
    default:
      throw new Error(`${input._} is not implemented`);
  }
}

function savePart(
  part: { fileId: bigint; filePart: number; bytes: Buffer },
  { world }: Call,
) {
  world.uploads.set(`${part.fileId}/${part.filePart}`, part.bytes);
  return true;
}

export const files: Handlers = {
  'upload.saveFilePart': savePart,
  'upload.saveBigFilePart': savePart,
  'upload.getFile'({ location, offset, limit }, { world }) {
    const bytes =
      ('id' in location && world.files.get(location.id)) ||
      refuse(400, 'FILE_ID_INVALID');
    return {
      _: 'upload.file',
      type: { _: 'storage.filePartial' },
      bytes: bytes.subarray(offset, offset + limit),
    };
  },
};
