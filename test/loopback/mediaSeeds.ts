// Media that tests and the preview put on the server. Bytes are in base64.
import type { tl } from '@mtcute/core';
import {
  ANIMATED_EMOJI_SET_ID,
  stickerAttributes,
  stickerSetView,
} from './api/stickers';
import type { Out } from './mtproto/tl';
import { storeDocument, storeFile, storePhoto } from './storage';
import type { World } from './world';

export interface FileSeed {
  kind:
    'photo' | 'video' | 'gif' | 'roundVideo' | 'voice' | 'audio' | 'document';
  bytes: string;
  thumbnail?: string;
  mimeType?: string;
  fileName?: string;
  w?: number;
  h?: number;
  duration?: number;
  title?: string;
  performer?: string;
  waveform?: string;
  spoiler?: boolean;
  ttlSeconds?: number;
}

export interface StickerSetSeed {
  /** Without one, it is the set of animated emoji. */
  title?: string;
  stickers: {
    emoji: string;
    mimeType: string;
    bytes: string;
    thumbnail?: string;
  }[];
}

const decoded = (base64: string) => Buffer.from(base64, 'base64');
const ifAny = (base64?: string) => (base64 ? decoded(base64) : undefined);

function attributesOf(seed: FileSeed): Out<tl.TypeDocumentAttribute>[] {
  const { kind, w, h, duration, title, performer, fileName } = seed;
  const video = { _: 'documentAttributeVideo', w, h, duration } as const;
  const audio = {
    _: 'documentAttributeAudio',
    duration,
    title,
    performer,
  } as const;
  switch (kind) {
    case 'video':
      return [video];
    case 'roundVideo':
      return [{ ...video, roundMessage: true }];
    case 'gif':
      return [video, { _: 'documentAttributeAnimated' }];
    case 'voice':
      return [{ ...audio, voice: true, waveform: ifAny(seed.waveform) }];
    case 'audio':
      return [audio];
    default:
      return [{ _: 'documentAttributeFilename', fileName }];
  }
}

/** Each resolves with what a message's `file`, or a profile's `photo`, is set to. */
export function mediaControls(world: World) {
  const enlist = (media: Out<tl.TypeMessageMedia>) =>
    world.seededMedia.push(media) - 1;

  return {
    async addFile(seed: FileSeed) {
      const { spoiler, ttlSeconds, mimeType } = seed;
      const bytes = decoded(seed.bytes);
      if (seed.kind === 'photo') {
        const photo = await storePhoto(world, bytes);
        return enlist({ _: 'messageMediaPhoto', photo, spoiler, ttlSeconds });
      }
      const description = { mimeType, attributes: attributesOf(seed) };
      const document = await storeDocument(
        world,
        bytes,
        description,
        ifAny(seed.thumbnail),
      );
      return enlist({
        _: 'messageMediaDocument',
        document,
        spoiler,
        ttlSeconds,
      });
    },

    addAvatar: (bytes: string) =>
      Number(storeFile(world, { '': decoded(bytes) }).id),

    /** Every account has it installed. */
    async addStickerSet({ title, stickers }: StickerSetSeed) {
      const id = title ? BigInt(world.nextId()) : ANIMATED_EMOJI_SET_ID;
      const stored = await Promise.all(
        stickers.map(async ({ emoji, mimeType, bytes, thumbnail }) => ({
          emoji,
          document: await storeDocument(
            world,
            decoded(bytes),
            { mimeType, attributes: stickerAttributes(emoji, mimeType, id) },
            ifAny(thumbnail),
          ),
        })),
      );
      world.stickerSets.set(id, stickerSetView(id, title, stored));
      return stored.map(({ document }) =>
        enlist({ _: 'messageMediaDocument', document }),
      );
    },
  };
}
