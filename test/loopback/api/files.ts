import type { tl } from '@mtcute/core';
import type { In, Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { storeDocument, storePhoto } from '../storage';
import type { World } from '../world';
import type { Call, Handlers } from './handlers';

export function joinParts(
  world: World,
  input: In<tl.TypeInputFile | tl.TypeInputEncryptedFile>,
) {
  if (!('parts' in input)) throw new Error(`${input._} is not implemented`);
  return Buffer.concat(
    Array.from(
      { length: input.parts },
      (_, index) =>
        world.uploads.get(`${input.id}/${index}`) ??
        refuse(400, `FILE_PART_${index}_MISSING`),
    ),
  );
}

const known = <Item>(
  items: Map<bigint, Item>,
  input: { _: string; id?: bigint },
) => items.get(input.id ?? 0n) ?? refuse(400, 'MEDIA_INVALID');

export async function storeMedia(
  world: World,
  input: In<tl.TypeInputMedia>,
): Promise<Out<tl.TypeMessageMedia>> {
  switch (input._) {
    case 'inputMediaPhoto':
      return { _: 'messageMediaPhoto', photo: known(world.photos, input.id) };
    case 'inputMediaDocument':
      return {
        _: 'messageMediaDocument',
        document: known(world.documents, input.id),
      };
    case 'inputMediaUploadedPhoto':
      return {
        _: 'messageMediaPhoto',
        photo: await storePhoto(world, joinParts(world, input.file)),
      };
    case 'inputMediaUploadedDocument': {
      const { file, mimeType, attributes } = input;
      const isGif = mimeType === 'image/gif' && !input.forceFile;
      return {
        _: 'messageMediaDocument',
        document: await storeDocument(world, joinParts(world, file), {
          mimeType,
          attributes: isGif
            ? [...attributes, { _: 'documentAttributeAnimated' }]
            : attributes,
        }),
      };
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
  'messages.uploadMedia': ({ media }, { world }) => storeMedia(world, media),
  'messages.getDocumentByHash': () => ({ _: 'documentEmpty' }),
  'upload.getFile'({ location, offset, limit }, { world }) {
    const {
      id,
      photoId,
      thumbSize = '',
    }: {
      _: string;
      id?: bigint;
      photoId?: bigint;
      thumbSize?: string;
    } = location;
    const bytes =
      world.files.get(id ?? photoId ?? 0n)?.[thumbSize] ??
      refuse(400, 'FILE_ID_INVALID');
    return {
      _: 'upload.file',
      type: { _: 'storage.filePartial' },
      bytes: bytes.subarray(offset, offset + limit),
    };
  },
};
