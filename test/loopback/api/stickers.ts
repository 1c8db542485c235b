import type { tl } from '@mtcute/core';
import { listHash } from '../mtproto/crypto';
import type { Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { DC_ID } from './config';
import type { Handlers } from './handlers';

const TGS = 'application/x-tgsticker';
const WEBP = 'image/webp';
/** The id TDLib expects on the test network. */
export const ANIMATED_EMOJI_SET_ID = 1258816259751954n;

export const stickerAttributes = (
  alt: string,
  mimeType: string,
  setId?: bigint,
): Out<tl.TypeDocumentAttribute>[] => [
  {
    _:
      mimeType === 'video/webm'
        ? 'documentAttributeVideo'
        : 'documentAttributeImageSize',
    w: 512,
    h: 512,
  },
  {
    _: 'documentAttributeSticker',
    alt,
    stickerset: setId
      ? { _: 'inputStickerSetID', id: setId }
      : { _: 'inputStickerSetEmpty' },
  },
];

/** A set with a title is installed. */
export const stickerSetView = (
  id: bigint,
  title?: string,
  members: {
    emoji: string;
    document: Out<tl.RawDocument> & { id: bigint };
  }[] = [],
): Out<tl.messages.RawStickerSet> => ({
  _: 'messages.stickerSet',
  documents: members.map(({ document }) => document),
  packs: members.map(({ emoji, document }) => ({
    _: 'stickerPack',
    emoticon: emoji,
    documents: [document.id],
  })),
  set: {
    _: 'stickerSet',
    id,
    title: title ?? 'Emoji',
    shortName: title ? `set${id}` : 'emojies',
    count: members.length,
    hash: 1,
    installedDate: title ? 1 : undefined,
  },
});

let lastBlankId = 0n;

/** A reaction must have stickers, but Linnet draws its emoji, so these have no bytes. */
const blankSticker = (
  emoji: string,
  mimeType: string,
): Out<tl.RawDocument> => ({
  _: 'document',
  id: ++lastBlankId,
  dcId: DC_ID,
  size: 1,
  fileReference: Buffer.from('ref'),
  mimeType,
  attributes: stickerAttributes(emoji, mimeType),
});

const REACTION_EMOJI =
  '👍 ❤ 🔥 🥰 👏 😁 🤔 🤯 😱 😢 🎉 🤩 🙏 👌 🕊 😍 🐳 💯 🤣 ⚡ 🏆 👀 😴 🤝 🤗 👎';

const reactions = REACTION_EMOJI.split(' ').map(
  (emoji): Out<tl.RawAvailableReaction> => {
    const animation = blankSticker(emoji, TGS);
    return {
      _: 'availableReaction',
      reaction: emoji,
      title: emoji,
      staticIcon: blankSticker(emoji, WEBP),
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
  'messages.getAllStickers'(_, { world }) {
    const sets = [...world.stickerSets.values()].flatMap(({ set }) =>
      set?.installedDate ? set : [],
    );
    return {
      _: 'messages.allStickers',
      sets,
      hash: listHash(sets.map(set => set.hash ?? 0)),
    };
  },
  'messages.getStickerSet'({ stickerset: input }, { world }) {
    const named = 'id' in input ? input.id : 0n;
    const id =
      input._ === 'inputStickerSetAnimatedEmoji'
        ? ANIMATED_EMOJI_SET_ID
        : named;
    return (
      world.stickerSets.get(id) ??
      (id === ANIMATED_EMOJI_SET_ID
        ? stickerSetView(id)
        : refuse(400, 'STICKERSET_INVALID'))
    );
  },
};
