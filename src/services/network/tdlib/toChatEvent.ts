import type * as Td from 'tdlib-types';
import type { Activity, Chat, MuteScope } from '../../../types/chat';
import type { NetworkEvent } from '../../../types/networkEvent';
import {
  offersSpamReport,
  placementAmong,
  toChat,
  toDraft,
  toIsBlocked,
  toIsMuted,
  toPlacement,
} from './toChat';
import { toAvatar } from './toFile';
import { toMessage, toSenderId } from './toMessage';

const MUTE_SCOPES: Record<Td.NotificationSettingsScope['_'], MuteScope> = {
  notificationSettingsScopePrivateChats: 'people',
  notificationSettingsScopeGroupChats: 'groups',
  notificationSettingsScopeChannelChats: 'channels',
};

const ACTIVITIES: Partial<Record<Td.ChatAction['_'], Activity['kind']>> = {
  chatActionTyping: 'typing',
  chatActionRecordingVideo: 'recording',
  chatActionRecordingVideoNote: 'recording',
  chatActionRecordingVoiceNote: 'recording',
  chatActionUploadingDocument: 'uploading',
  chatActionUploadingPhoto: 'uploading',
  chatActionUploadingVideo: 'uploading',
  chatActionUploadingVideoNote: 'uploading',
  chatActionUploadingVoiceNote: 'uploading',
  chatActionChoosingSticker: 'choosingSticker',
};

const chatChanged = (
  update: { chat_id: number },
  changes: Partial<Chat>,
): NetworkEvent => ({
  type: 'chatChanged',
  chatId: update.chat_id,
  changes,
});

export function toChatEvent(update: Td.Update): NetworkEvent | undefined {
  switch (update._) {
    case 'updateNewChat':
      return { type: 'chat', chat: toChat(update.chat) };
    case 'updateChatTitle':
      return chatChanged(update, { title: update.title });
    case 'updateChatPhoto':
      return chatChanged(update, { photo: toAvatar(update.photo) });
    case 'updateChatPosition': {
      const placement = toPlacement(update.position);
      return (
        placement && { type: 'chatPlaced', chatId: update.chat_id, placement }
      );
    }
    case 'updateChatLastMessage':
      return chatChanged(update, {
        lastMessage: update.last_message && toMessage(update.last_message),
        ...placementAmong(update.positions),
      });
    case 'updateChatDraftMessage':
      return chatChanged(update, {
        draft: toDraft(update.draft_message),
        ...placementAmong(update.positions),
      });
    case 'updateChatReadInbox':
      return chatChanged(update, {
        unreadCount: update.unread_count,
        readUpTo: update.last_read_inbox_message_id,
      });
    case 'updateChatReadOutbox':
      return chatChanged(update, {
        readByPeerUpTo: update.last_read_outbox_message_id,
      });
    case 'updateChatIsMarkedAsUnread':
      return chatChanged(update, {
        isMarkedUnread: update.is_marked_as_unread,
      });
    case 'updateChatHasProtectedContent':
      return chatChanged(update, { isProtected: update.has_protected_content });
    case 'updateChatPermissions':
      return chatChanged(update, {
        membersMayWrite: update.permissions.can_send_basic_messages,
      });
    case 'updateChatNotificationSettings':
      return chatChanged(update, {
        isMuted: toIsMuted(update.notification_settings),
      });
    case 'updateChatMessageAutoDeleteTime':
      return chatChanged(update, {
        timerSeconds: update.message_auto_delete_time,
      });
    case 'updateChatBlockList':
      return chatChanged(update, { isBlocked: toIsBlocked(update.block_list) });
    case 'updateChatActionBar':
      return chatChanged(update, {
        canReportSpam: offersSpamReport(update.action_bar),
      });
    case 'updateChatReplyMarkup':
      return chatChanged(update, {
        keyboardMessageId: update.reply_markup_message?.id,
      });
    case 'updateChatAction':
      return {
        type: 'activity',
        chatId: update.chat_id,
        senderId: toSenderId(update.sender_id),
        kind: ACTIVITIES[update.action._],
      };
    case 'updateScopeNotificationSettings':
      return {
        type: 'muteDefault',
        scope: MUTE_SCOPES[update.scope._],
        isMuted: update.notification_settings.mute_for > 0,
      };
    case 'updateUnreadChatCount':
      return update.chat_list._ === 'chatListArchive'
        ? { type: 'unreadInArchive', chatCount: update.unread_count }
        : undefined;
    default:
      return undefined;
  }
}
