import type * as Td from 'tdlib-types';
import type { Chat } from '../../../types/chat';
import type { Message } from '../../../types/message';
import type {
  ConnectionState,
  NetworkEvent,
} from '../../../types/networkEvent';
import { toAuthStep } from './toAuthStep';
import { isMainList, toChat, toDraft, toPlacement } from './toChat';
import { toContent, toMessage } from './toMessage';
import { toMembership, toUser } from './toPeer';

const CONNECTION_STATES: Record<Td.ConnectionState['_'], ConnectionState> = {
  connectionStateWaitingForNetwork: 'connecting',
  connectionStateConnectingToProxy: 'connecting',
  connectionStateConnecting: 'connecting',
  connectionStateUpdating: 'updating',
  connectionStateReady: 'ready',
};

const chatChanged = (
  update: { chat_id: number },
  changes: Partial<Chat>,
): NetworkEvent => ({
  type: 'chatChanged',
  chatId: update.chat_id,
  changes,
});

const messageChanged = (
  update: { chat_id: number; message_id: number },
  changes: Partial<Message>,
): NetworkEvent => ({
  type: 'messageChanged',
  chatId: update.chat_id,
  id: update.message_id,
  changes,
});

/** Returns nothing for an update that the app has no use for. */
export function toEvent(update: Td.Update): NetworkEvent | undefined {
  switch (update._) {
    case 'updateAuthorizationState': {
      if (update.authorization_state._ === 'authorizationStateClosed')
        return { type: 'accountClosed' };
      const step = toAuthStep(update.authorization_state);
      return step && { type: 'authStep', step };
    }
    case 'updateConnectionState':
      return { type: 'connection', state: CONNECTION_STATES[update.state._] };
    case 'updateOption':
      return update.name === 'my_id' && update.value._ === 'optionValueInteger'
        ? { type: 'ownId', userId: Number(update.value.value) }
        : undefined;

    case 'updateUser':
      return { type: 'user', user: toUser(update.user) };
    case 'updateBasicGroup':
      return {
        type: 'membership',
        membership: toMembership(update.basic_group),
      };
    case 'updateSupergroup':
      return {
        type: 'membership',
        membership: toMembership(update.supergroup),
      };
    case 'updateSecretChat':
      return {
        type: 'membership',
        membership: toMembership(update.secret_chat),
      };

    case 'updateNewChat':
      return { type: 'chat', chat: toChat(update.chat) };
    case 'updateChatTitle':
      return chatChanged(update, { title: update.title });
    case 'updateChatPosition':
      return isMainList(update.position)
        ? chatChanged(update, toPlacement([update.position]))
        : undefined;
    case 'updateChatLastMessage':
      return chatChanged(update, {
        lastMessage: update.last_message && toMessage(update.last_message),
        ...toPlacement(update.positions),
      });
    case 'updateChatDraftMessage':
      return chatChanged(update, {
        draft: toDraft(update.draft_message),
        ...toPlacement(update.positions),
      });
    case 'updateChatReadInbox':
      return chatChanged(update, { unreadCount: update.unread_count });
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

    case 'updateNewMessage':
      // A scheduled message is announced like any other, but is not part of the history.
      return update.message.scheduling_state
        ? undefined
        : {
            type: 'messageAdded',
            chatId: update.message.chat_id,
            message: toMessage(update.message),
          };
    case 'updateMessageSendSucceeded':
    case 'updateMessageSendFailed':
      return {
        type: 'messageSettled',
        chatId: update.message.chat_id,
        oldId: update.old_message_id,
        message: toMessage(update.message),
      };
    case 'updateMessageContent':
      return messageChanged(update, { content: toContent(update.new_content) });
    case 'updateMessageEdited':
      return messageChanged(update, { isEdited: update.edit_date > 0 });
    case 'updateDeleteMessages':
      // With from_cache, TDLib is only freeing its own memory.
      return update.from_cache
        ? undefined
        : {
            type: 'messagesDeleted',
            chatId: update.chat_id,
            ids: update.message_ids,
          };
    default:
      return undefined;
  }
}
