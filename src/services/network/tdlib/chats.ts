import type { ChatsClient } from '../NetworkClient';
import type { Request } from './connection';
import { allowNotFound } from './errors';
import { asChatList, asReplyTo } from './inputs';
import { asFormattedText } from './markedText';

export const createChatsClient = (request: Request): ChatsClient => ({
  async loadChats(list, limit) {
    const reply = await request({
      _: 'loadChats',
      chat_list: asChatList(list),
      limit,
    }).catch(allowNotFound);
    return { hasMore: reply !== undefined };
  },
  async loadChat(chat_id) {
    await request({ _: 'getChat', chat_id });
  },
  async openChat(chat_id) {
    await request({ _: 'openChat', chat_id });
  },
  async closeChat(chat_id) {
    await request({ _: 'closeChat', chat_id });
  },
  async setDraft(chat_id, draft) {
    const reply_to = asReplyTo(draft.replyToId);
    const content = {
      _: 'draftMessageContentText',
      text: asFormattedText(draft),
    } as const;
    await request({
      _: 'setChatDraftMessage',
      chat_id,
      draft_message:
        draft.text || reply_to
          ? { _: 'draftMessage', reply_to, content }
          : undefined,
    });
  },
  async reportTyping(chat_id) {
    await request({
      _: 'sendChatAction',
      chat_id,
      action: { _: 'chatActionTyping' },
    });
  },
});
