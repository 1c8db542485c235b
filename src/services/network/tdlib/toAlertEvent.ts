import type * as Td from 'tdlib-types';
import type { AlertItem } from '../../../types/alert';
import type { NetworkEvent } from '../../../types/networkEvent';
import { isSecretChat } from './chatIds';
import { toMessage } from './toMessage';

const NO_SOUND = '0';

/** Empty for a call, which Linnet cannot answer. */
function toItems(
  notifications: Td.notification[],
  groupId: number,
  soundId = NO_SOUND,
) {
  return notifications.flatMap(({ id, date, is_silent, type }): AlertItem[] => {
    const hasSound = soundId !== NO_SOUND && !is_silent;
    const item = { id, groupId, date: date * 1000, hasSound };
    if (type._ === 'notificationTypeNewSecretChat') return [item];
    if (type._ !== 'notificationTypeNewMessage') return [];
    const { message, show_preview } = type;
    // TDLib hands over a secret message in full, like any other.
    const isShown =
      show_preview &&
      !isSecretChat(message.chat_id) &&
      !message.self_destruct_type;
    return [
      {
        ...item,
        messageId: message.id,
        message: isShown ? toMessage(message) : undefined,
      },
    ];
  });
}

export function toAlertEvent(update: Td.Update): NetworkEvent | undefined {
  switch (update._) {
    case 'updateActiveNotifications':
      return {
        type: 'alertsRestored',
        groups: update.groups.map(({ id, chat_id, notifications }) => ({
          chatId: chat_id,
          items: toItems(notifications, id),
        })),
      };
    case 'updateNotificationGroup':
      return {
        type: 'alertChanged',
        chatId: update.chat_id,
        added: toItems(
          update.added_notifications,
          update.notification_group_id,
          update.notification_sound_id,
        ),
        removedIds: update.removed_notification_ids,
      };
    case 'updateNotification': {
      const { notification, notification_group_id: groupId } = update;
      const item = toItems([notification], groupId).at(0);
      return (
        item && { type: 'alertEdited', id: item.id, message: item.message }
      );
    }
    default:
      return undefined;
  }
}
