import type * as Td from 'tdlib-types';
import type { Message } from '../../../types/message';
import type { NetworkEvent } from '../../../types/networkEvent';
import { toButtons } from './toBotMarkup';
import { toContent } from './toContent';
import { toMessage, toReactions } from './toMessage';

const messageChanged = (
  update: { chat_id: number; message_id: number },
  changes: Partial<Message>,
): NetworkEvent => ({
  type: 'messageChanged',
  chatId: update.chat_id,
  id: update.message_id,
  changes,
});

export function toMessageEvent(update: Td.Update): NetworkEvent | undefined {
  switch (update._) {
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
      return messageChanged(update, {
        content: toContent(update.new_content, update.chat_id),
      });
    case 'updateMessageContentOpened':
      return messageChanged(update, { isOpened: true });
    case 'updateMessageEdited':
      return messageChanged(update, {
        isEdited: update.edit_date > 0,
        buttons: toButtons(update.reply_markup),
      });
    case 'updateMessageIsPinned':
      return messageChanged(update, { isPinned: update.is_pinned });
    case 'updateMessageInteractionInfo':
      return messageChanged(update, {
        reactions: toReactions(update.interaction_info),
      });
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
