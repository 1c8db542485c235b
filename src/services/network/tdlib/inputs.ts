import type { ChatListName } from '../../../types/chat';
import type { MessageRef } from '../../../types/message';

export const asTarget = ({ chatId, id }: MessageRef) => ({
  chat_id: chatId,
  message_id: id,
});

export const asReplyTo = (message_id?: number) =>
  message_id
    ? ({ _: 'inputMessageReplyToMessage', message_id } as const)
    : undefined;

export const asChatList = (list: ChatListName) =>
  ({ _: list === 'main' ? 'chatListMain' : 'chatListArchive' }) as const;
