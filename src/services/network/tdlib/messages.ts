import type * as Td from 'tdlib-types';
import { carryRanges } from '../../../utils/carryRanges';
import type { MessagesClient } from '../NetworkClient';
import { isSecretChat } from './chatIds';
import type { Request } from './connection';
import { asReplyTo, asTarget } from './inputs';
import { asFormattedText } from './markedText';
import { createResender } from './resend';

/** An edit replaces the formatting too, so what the old text had is sent again. */
const reworded = (text: string, old?: Td.formattedText) =>
  ({
    _: 'formattedText',
    text,
    entities: old && carryRanges(old.entities, old.text, text),
  }) as const;

/** Telegram's server makes the previews, and would learn a secret chat's links. */
const NO_PREVIEW = { _: 'linkPreviewOptions', is_disabled: true } as const;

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
        link_preview_options: isSecretChat(chat_id) ? NO_PREVIEW : undefined,
      },
    });
  },
  resendMessage: createResender(request),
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
    const queued = (copy: Td.message | null) =>
      ({ type: 'forwardQueued', chatId, id: copy?.id }) as const;
    if (isSecretChat(chatId)) {
      const { content, can_be_saved } = await request({
        _: 'getMessage',
        ...asTarget(message),
      });
      // TDLib's own copy keeps the preview, which the other device then asks the server for.
      if (can_be_saved && content._ === 'messageText') {
        await request(
          {
            _: 'sendMessage',
            chat_id: chatId,
            input_message_content: {
              _: 'inputMessageText',
              text: content.text,
              link_preview_options: NO_PREVIEW,
            },
          },
          queued,
        );
        return;
      }
    }
    await request(
      {
        _: 'forwardMessages',
        chat_id: chatId,
        from_chat_id: message.chatId,
        message_ids: [message.id],
      },
      ({ messages: [copy] }) => queued(copy),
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
