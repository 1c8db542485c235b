import { carryRanges } from '../../../utils/carryRanges';
import type { MessagesClient } from '../NetworkClient';
import type { Request } from './connection';
import { toMessage } from './toMessage';

export const asReplyTo = (message_id?: number) =>
  message_id
    ? ({ _: 'inputMessageReplyToMessage', message_id } as const)
    : undefined;

export const createMessagesClient = (request: Request): MessagesClient => ({
  async getHistory(page, limit) {
    await request(
      {
        _: 'getChatHistory',
        chat_id: page.chatId,
        from_message_id: page.anchorId,
        offset: page.direction === 'newer' ? -limit : 0,
        limit,
      },
      ({ messages }) => ({
        type: 'historyPage',
        ...page,
        messages: messages.flatMap(message =>
          message ? toMessage(message) : [],
        ),
      }),
    );
  },
  async sendMessage(chat_id, text, replyToId) {
    await request({
      _: 'sendMessage',
      chat_id,
      reply_to: asReplyTo(replyToId),
      input_message_content: {
        _: 'inputMessageText',
        text: { _: 'formattedText', text },
        clear_draft: true,
      },
    });
  },
  async resendMessage({ chatId, id }) {
    await request({ _: 'resendMessages', chat_id: chatId, message_ids: [id] });
  },
  async editMessage({ chatId, id }, text) {
    const target = { chat_id: chatId, message_id: id };
    // An edit replaces the formatting too, so what another app gave the text is sent again.
    const { content } = await request({ _: 'getMessage', ...target });
    const old = content._ === 'messageText' ? content : undefined;
    await request({
      _: 'editMessageText',
      ...target,
      input_message_content: {
        _: 'inputMessageText',
        text: {
          _: 'formattedText',
          text,
          entities: old && carryRanges(old.text.entities, old.text.text, text),
        },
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
  async getAbilities({ chatId, id }) {
    const can = await request({
      _: 'getMessageProperties',
      chat_id: chatId,
      message_id: id,
    });
    return {
      canEdit: can.can_be_edited,
      canCopy: can.can_be_saved,
      canDeleteForMe: can.can_be_deleted_only_for_self,
      canDeleteForEveryone: can.can_be_deleted_for_all_users,
    };
  },
  async markViewed(chat_id, message_ids) {
    await request({
      _: 'viewMessages',
      chat_id,
      message_ids,
      source: { _: 'messageSourceChatHistory' },
    });
  },
});
