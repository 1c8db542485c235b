import type * as Td from 'tdlib-types';
import type { Chat, Draft } from '../../../types/chat';
import { toMessage } from './toMessage';

export const isMainList = (position: Td.chatPosition) =>
  position.list._ === 'chatListMain';

export function toPlacement(
  positions: Td.chatPosition[],
): Pick<Chat, 'order' | 'isPinned'> {
  const position = positions.find(isMainList);
  return {
    order: position?.order ?? '0',
    isPinned: position?.is_pinned ?? false,
  };
}

export function toDraft(draft?: Td.draftMessage): Draft | undefined {
  if (draft?.content._ !== 'draftMessageContentText') return undefined;
  const { reply_to: reply } = draft;
  return {
    text: draft.content.text.text,
    replyToId:
      reply?._ === 'inputMessageReplyToMessage' ? reply.message_id : undefined,
  };
}

function toKind(type: Td.ChatType): Pick<Chat, 'type' | 'userId'> {
  switch (type._) {
    case 'chatTypePrivate':
      return { type: 'private', userId: type.user_id };
    case 'chatTypeSecret':
      return { type: 'secret', userId: type.user_id };
    case 'chatTypeBasicGroup':
      return { type: 'group' };
    case 'chatTypeSupergroup':
      return { type: type.is_channel ? 'channel' : 'supergroup' };
  }
}

export const toChat = (chat: Td.chat): Chat => ({
  id: chat.id,
  title: chat.title,
  ...toKind(chat.type),
  ...toPlacement(chat.positions),
  lastMessage: chat.last_message && toMessage(chat.last_message),
  unreadCount: chat.unread_count,
  isMarkedUnread: chat.is_marked_as_unread,
  readByPeerUpTo: chat.last_read_outbox_message_id,
  draft: toDraft(chat.draft_message),
  membersMayWrite: chat.permissions.can_send_basic_messages,
  isProtected: chat.has_protected_content,
});
