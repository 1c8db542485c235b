import type * as Td from 'tdlib-types';
import type { ReportStep } from '../../../types/chat';
import type { ChatActionsClient } from '../NetworkClient';
import { isSecretChat } from './chatIds';
import type { Request } from './connection';
import { asChatList } from './inputs';

function toReportStep(result: Td.ReportChatResult): ReportStep {
  switch (result._) {
    case 'reportChatResultOptionRequired':
      return { name: 'choice', title: result.title, options: result.options };
    case 'reportChatResultTextRequired':
      return {
        name: 'comment',
        optionId: result.option_id,
        isOptional: result.is_optional,
      };
    case 'reportChatResultMessagesRequired':
      return { name: 'message' };
    case 'reportChatResultOk':
      return { name: 'done' };
  }
}

export const createChatActionsClient = (
  request: Request,
): ChatActionsClient => ({
  async setChatPinned(chat_id, list, is_pinned) {
    await request({
      _: 'toggleChatIsPinned',
      chat_list: asChatList(list),
      chat_id,
      is_pinned,
    });
  },
  async moveChat(chat_id, list) {
    await request({ _: 'addChatToList', chat_id, chat_list: asChatList(list) });
  },
  async setMarkedUnread(chat_id, is_marked_as_unread) {
    await request({
      _: 'toggleChatIsMarkedAsUnread',
      chat_id,
      is_marked_as_unread,
    });
  },
  async readUpTo({ chatId, id }) {
    await request({
      _: 'viewMessages',
      chat_id: chatId,
      message_ids: [id],
      source: { _: 'messageSourceChatList' },
      force_read: true,
    });
  },
  async leaveChat(chat_id) {
    await request({ _: 'leaveChat', chat_id });
  },
  async deleteChat(chat_id, revoke) {
    // TDLib's own deleteChat ends a chat for all, as only a secret one should.
    await (revoke && isSecretChat(chat_id)
      ? request({ _: 'deleteChat', chat_id })
      : request({
          _: 'deleteChatHistory',
          chat_id,
          remove_from_chat_list: true,
          revoke,
        }));
  },
  async setBlocked(user_id, isBlocked) {
    await request({
      _: 'setMessageSenderBlockList',
      sender_id: { _: 'messageSenderUser', user_id },
      block_list: isBlocked ? { _: 'blockListMain' } : undefined,
    });
  },
  report: ({ chatId, messageId, optionId, comment }) =>
    request({
      _: 'reportChat',
      chat_id: chatId,
      message_ids: messageId ? [messageId] : [],
      option_id: optionId,
      text: comment,
    }).then(toReportStep),
});
