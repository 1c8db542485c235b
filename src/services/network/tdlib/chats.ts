import type { ChatsClient } from '../NetworkClient';
import type { Request } from './connection';
import { TdError } from './errors';
import { asReplyTo } from './messages';

const ALL_LOADED = 404;

export const createChatsClient = (request: Request): ChatsClient => ({
  async loadChats(limit) {
    try {
      await request({
        _: 'loadChats',
        chat_list: { _: 'chatListMain' },
        limit,
      });
      return { hasMore: true };
    } catch (error) {
      if (error instanceof TdError && error.code === ALL_LOADED)
        return { hasMore: false };
      throw error;
    }
  },
  async openChat(chat_id) {
    await request({ _: 'openChat', chat_id });
  },
  async closeChat(chat_id) {
    await request({ _: 'closeChat', chat_id });
  },
  async setDraft(chat_id, { text, replyToId }) {
    const reply_to = asReplyTo(replyToId);
    const content = {
      _: 'draftMessageContentText',
      text: { _: 'formattedText', text },
    } as const;
    await request({
      _: 'setChatDraftMessage',
      chat_id,
      draft_message:
        text || reply_to ? { _: 'draftMessage', reply_to, content } : undefined,
    });
  },
});
