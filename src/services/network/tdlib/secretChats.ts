import type { SecretChatsClient } from '../NetworkClient';
import { secretOfChat } from './chatIds';
import type { Request } from './connection';

export const createSecretChatsClient = (
  request: Request,
): SecretChatsClient => ({
  startSecretChat: async user_id =>
    (await request({ _: 'createNewSecretChat', user_id })).id,
  async endSecretChat(chatId) {
    await request({
      _: 'closeSecretChat',
      secret_chat_id: secretOfChat(chatId),
    });
  },
  async setTimer(chat_id, message_auto_delete_time) {
    await request({
      _: 'setChatMessageAutoDeleteTime',
      chat_id,
      message_auto_delete_time,
    });
  },
  async reportScreenshot(chat_id, message_ids) {
    await request({
      _: 'viewMessages',
      chat_id,
      message_ids,
      source: { _: 'messageSourceScreenshot' },
    });
  },
});
