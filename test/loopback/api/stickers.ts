// Sticker metadata only: there are no pictures behind these documents.
import type { tl } from '@mtcute/core';
import type { Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { DC_ID } from './config';
import type { Handlers } from './handlers';

const TGS = 'application/x-tgsticker';
const WEBP = 'image/webp';
/** The id TDLib expects on the test network. */
const ANIMATED_EMOJI_SET_ID = 1258816259751954n;

export const stickerDocuments = new Map<bigint, Out<tl.RawDocument>>();

function addSticker(alt: string, mimeType: string, setId?: bigint) {
  const id = BigInt(stickerDocuments.size + 1);
  const document: Out<tl.RawDocument> = {
    _: 'document',
    id,
    dcId: DC_ID,
    size: 1,
    fileReference: Buffer.from('ref'),
    mimeType,
    attributes: [
      { _: 'documentAttributeImageSize', w: 512, h: 512 },
      {
        _: 'documentAttributeSticker',
        alt,
        stickerset: setId
          ? { _: 'inputStickerSetID', id: setId }
          : { _: 'inputStickerSetEmpty' },
      },
    ],
  };
  stickerDocuments.set(id, document);
  return { id, document };
}

function addSet(
  id: bigint,
  title: string,
  emoticon: string,
  mimeType: string,
  installedDate?: number,
) {
  const sticker = addSticker(emoticon, mimeType, id);
  return {
    _: 'messages.stickerSet',
    documents: [sticker.document],
    packs: [{ _: 'stickerPack', emoticon, documents: [sticker.id] }],
    set: {
      _: 'stickerSet',
      id,
      title,
      shortName: title,
      count: 1,
      hash: 1,
      installedDate,
    },
  } satisfies Out<tl.messages.RawStickerSet>;
}

const animatedEmoji = addSet(ANIMATED_EMOJI_SET_ID, 'emojies', '🎉', TGS);
const cats = addSet(2n, 'Cats', '🐱', WEBP, 1);

const REACTION_EMOJI =
  '👍 ❤ 🔥 🥰 👏 😁 🤔 🤯 😱 😢 🎉 🤩 🙏 👌 🕊 😍 🐳 💯 🤣 ⚡ 🏆 👀 😴 🤝 🤗 👎';

const reactions = REACTION_EMOJI.split(' ').map(
  (emoji): Out<tl.RawAvailableReaction> => {
    const animation = addSticker(emoji, TGS).document;
    return {
      _: 'availableReaction',
      reaction: emoji,
      title: emoji,
      staticIcon: addSticker(emoji, WEBP).document,
      appearAnimation: animation,
      selectAnimation: animation,
      activateAnimation: animation,
      effectAnimation: animation,
    };
  },
);

export const stickers: Handlers = {
  'messages.getAvailableReactions': () => ({
    _: 'messages.availableReactions',
    hash: 1,
    reactions,
  }),
  'messages.getAllStickers': () => ({
    _: 'messages.allStickers',
    hash: 1n,
    sets: [cats.set],
  }),
  'messages.getStickerSet'({ stickerset: input }) {
    if (input._ === 'inputStickerSetAnimatedEmoji') return animatedEmoji;
    const found = [animatedEmoji, cats].find(
      ({ set }) => 'id' in input && set.id === input.id,
    );
    return found ?? refuse(400, 'STICKERSET_INVALID');
  },
};
