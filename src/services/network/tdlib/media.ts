import { lruMemoize } from '@reduxjs/toolkit';
import { toByteArray } from 'base64-js';
import type * as Td from 'tdlib-types';
import { ANIMATIONS_KEPT } from '../../../config/limits';
import { unpackAnimation } from '../../../utils/media/animation';
import type { MediaClient } from '../NetworkClient';
import { asInputContent } from './asInputContent';
import type { Request } from './connection';
import { asReplyTo, asTarget } from './inputs';
import { asFormattedText } from './markedText';
import { toSticker } from './toMedia';

export function createMediaClient(request: Request): MediaClient {
  // The path is part of the key, since another account reuses the id.
  const animationOf = lruMemoize(
    (file_id: number, _path: string) =>
      request({ _: 'readFilePart', file_id }).then(({ data }) =>
        unpackAnimation(toByteArray(data)),
      ),
    { maxSize: ANIMATIONS_KEPT },
  );

  async function send(
    chat_id: number,
    contents: Td.InputMessageContent$Input[],
    replyToId?: number,
  ) {
    const to = { chat_id, reply_to: asReplyTo(replyToId) };
    await request(
      contents.length > 1
        ? { _: 'sendMessageAlbum', ...to, input_message_contents: contents }
        : { _: 'sendMessage', ...to, input_message_content: contents[0] },
    );
  }

  return {
    sendUploads: (chatId, uploads, caption) =>
      send(
        chatId,
        uploads.map((upload, index) =>
          asInputContent(upload, index ? undefined : asFormattedText(caption)),
        ),
        caption.replyToId,
      ),
    async openContent(message) {
      await request({ _: 'openMessageContent', ...asTarget(message) });
    },

    sendSticker: (chatId, sticker, replyToId) =>
      send(chatId, [asInputContent(sticker)], replyToId),
    async getStickerSets() {
      const { sets } = await request({
        _: 'getInstalledStickerSets',
        sticker_type: { _: 'stickerTypeRegular' },
      });
      return sets.map(({ id, title }) => ({ id, title }));
    },
    async getStickers(set_id) {
      const { stickers } = await request(
        set_id ? { _: 'getStickerSet', set_id } : { _: 'getRecentStickers' },
      );
      return stickers.map(toSticker);
    },
    getAnimation: ({ id, path }) => animationOf(id, path),

    sendPoll: (chatId, { correctIndex, ...poll }) =>
      send(chatId, [
        {
          _: 'inputMessagePoll',
          question: asFormattedText({ text: poll.question }),
          options: poll.options.map(text => ({
            _: 'inputPollOption',
            text: asFormattedText({ text }),
          })),
          is_anonymous: poll.isAnonymous,
          allows_multiple_answers: poll.allowsMany,
          allows_revoting: correctIndex === undefined,
          type:
            correctIndex === undefined
              ? { _: 'inputPollTypeRegular' }
              : { _: 'inputPollTypeQuiz', correct_option_ids: [correctIndex] },
        },
      ]),
    async vote(message, option_ids) {
      await request({ _: 'setPollAnswer', ...asTarget(message), option_ids });
    },
    async closePoll(message) {
      await request({ _: 'stopPoll', ...asTarget(message) });
    },
  };
}
