import type * as Td from 'tdlib-types';
import { carryRanges } from '../../../utils/carryRanges';
import type { MessagesClient } from '../NetworkClient';
import type { Request } from './connection';
import { asReplyTo, asTarget } from './inputs';
import { asFormattedText } from './markedText';

/** An edit replaces the formatting too, so what the old text had is sent again. */
const reworded = (text: string, old?: Td.formattedText) =>
  ({
    _: 'formattedText',
    text,
    entities: old && carryRanges(old.entities, old.text, text),
  }) as const;

export const createMessagesClient = (request: Request): MessagesClient => ({
  async sendMessage(chat_id, message, options) {
    await request({
      _: 'sendMessage',
      chat_id,
      reply_to: asReplyTo(message.replyToId),
      input_message_content: {
        _: 'inputMessageText',
        text: asFormattedText(message),
        clear_draft: options?.clearsDraft,
      },
    });
  },
  async resendMessage({ chatId, id }) {
    await request({ _: 'resendMessages', chat_id: chatId, message_ids: [id] });
  },
  async editMessage(message, text) {
    const target = asTarget(message);
    const { content } = await request({ _: 'getMessage', ...target });
    if ('caption' in content) {
      await request({
        _: 'editMessageCaption',
        ...target,
        caption: reworded(text, content.caption),
        show_caption_above_media:
          'show_caption_above_media' in content &&
          content.show_caption_above_media,
      });
      return;
    }
    const old = content._ === 'messageText' ? content : undefined;
    await request({
      _: 'editMessageText',
      ...target,
      input_message_content: {
        _: 'inputMessageText',
        text: reworded(text, old?.text),
        link_preview_options: old?.link_preview_options,
      },
    });
  },
  async deleteMessage({ chatId, id }, revoke) {
    await request({
      _: 'deleteMessages',
      chat_id: chatId,
      message_ids: [id],
      revoke,
    });
  },
  async forwardMessage(message, chatId) {
    await request(
      {
        _: 'forwardMessages',
        chat_id: chatId,
        from_chat_id: message.chatId,
        message_ids: [message.id],
      },
      ({ messages: [copy] }) => ({
        type: 'forwardQueued',
        chatId,
        id: copy?.id,
      }),
    );
  },
  async getAbilities(message) {
    const can = await request({
      _: 'getMessageProperties',
      ...asTarget(message),
    });
    return {
      canReply: can.can_be_replied,
      canForward: can.can_be_forwarded,
      canPin: can.can_be_pinned,
      canEdit: can.can_be_edited,
      canCopy: can.can_be_saved,
      canDeleteForMe: can.can_be_deleted_only_for_self,
      canDeleteForEveryone: can.can_be_deleted_for_all_users,
    };
  },
});
