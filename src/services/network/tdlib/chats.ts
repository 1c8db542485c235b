import { CHAT_PAGE_SIZE } from '../../../config/limits';
import type { ChatsClient } from '../NetworkClient';
import type { Request } from './connection';
import { TdError } from './errors';
import { asChatList, asReplyTo } from './inputs';
import { asFormattedText } from './markedText';

const ALL_LOADED = 404;

export const createChatsClient = (request: Request): ChatsClient => ({
  async loadChats(list, limit) {
    try {
      await request({ _: 'loadChats', chat_list: asChatList(list), limit });
      return { hasMore: true };
    } catch (error) {
      if (error instanceof TdError && error.code === ALL_LOADED)
        return { hasMore: false };
      throw error;
    }
  },
  async loadChat(chat_id) {
    await request({ _: 'getChat', chat_id });
  },
  async searchChats(query, where) {
    const { chat_ids } = await request({
      _: where === 'device' ? 'searchChats' : 'searchChatsOnServer',
      query,
      limit: CHAT_PAGE_SIZE,
    });
    return chat_ids;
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
