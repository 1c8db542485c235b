import type * as Td from 'tdlib-types';
import type { Chat, ChatListName, Draft, Placement } from '../../../types/chat';
import { toMarkedText } from './markedText';
import { toAvatar } from './toFile';
import { toMessage } from './toMessage';

const LIST_NAMES: Partial<Record<Td.ChatList['_'], ChatListName>> = {
  chatListMain: 'main',
  chatListArchive: 'archive',
};
const UNLISTED: Placement = { list: 'main', order: '0', isPinned: false };

/** Nothing for a position in one of the user's folders. */
export function toPlacement({
  list,
  order,
  is_pinned,
}: Td.chatPosition): Placement | undefined {
  const name = LIST_NAMES[list._];
  return name && { list: name, order, isPinned: is_pinned };
}

/** A chat is in the main list or the archive, never both. */
export const placementAmong = (positions: Td.chatPosition[]) =>
  positions.map(toPlacement).find(each => each && each.order !== '0') ??
  UNLISTED;

export const toIsMuted = (settings: Td.chatNotificationSettings) =>
  settings.use_default_mute_for ? undefined : settings.mute_for > 0;

export const toIsBlocked = (list?: Td.BlockList) => list?._ === 'blockListMain';

export const offersSpamReport = (bar?: Td.ChatActionBar) =>
  bar?._ === 'chatActionBarReportSpam' ||
  bar?._ === 'chatActionBarReportAddBlock';

export function toDraft(draft?: Td.draftMessage): Draft | undefined {
  if (draft?.content._ !== 'draftMessageContentText') return undefined;
  const { reply_to: reply } = draft;
  return {
    ...toMarkedText(draft.content.text),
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
  photo: toAvatar(chat.photo),
  ...toKind(chat.type),
  ...placementAmong(chat.positions),
  lastMessage: chat.last_message && toMessage(chat.last_message),
  unreadCount: chat.unread_count,
  isMarkedUnread: chat.is_marked_as_unread,
  readUpTo: chat.last_read_inbox_message_id,
  readByPeerUpTo: chat.last_read_outbox_message_id,
  draft: toDraft(chat.draft_message),
  membersMayWrite: chat.permissions.can_send_basic_messages,
  isProtected: chat.has_protected_content,
  isMuted: toIsMuted(chat.notification_settings),
  isBlocked: toIsBlocked(chat.block_list),
  canDeleteForEveryone: chat.can_be_deleted_for_all_users,
  canReport: chat.can_be_reported,
  canReportSpam: offersSpamReport(chat.action_bar),
  keyboardMessageId: chat.reply_markup_message_id || undefined,
  timerSeconds: chat.message_auto_delete_time,
});
