import type * as Td from 'tdlib-types';
import type { ServiceContent, ServiceNotice } from '../../../types/message';

const NOTICES: Partial<Record<Td.MessageContent['_'], ServiceNotice>> = {
  messageBasicGroupChatCreate: 'created',
  messageSupergroupChatCreate: 'created',
  messageChatChangePhoto: 'photoChanged',
  messageChatDeletePhoto: 'photoRemoved',
  messageChatSetBackground: 'restyled',
  messageChatSetTheme: 'restyled',
  messageChatUpgradeFrom: 'upgraded',
  messageChatUpgradeTo: 'upgraded',
  messageChatOwnerChanged: 'ownerChanged',
  messageChatOwnerLeft: 'left',
  messageChatJoinByLink: 'joined',
  messageChatJoinByRequest: 'joined',
  messagePinMessage: 'pinned',
  messageContactRegistered: 'registered',
  messageScreenshotTaken: 'screenshot',
  messageExpiredPhoto: 'expired',
  messageExpiredVideo: 'expired',
  messageExpiredVideoNote: 'expired',
  messageExpiredVoiceNote: 'expired',
  messageVideoChatScheduled: 'videoChatPlanned',
  messageVideoChatStarted: 'videoChatStarted',
  messageVideoChatEnded: 'videoChatEnded',
  messageForumTopicEdited: 'topicChanged',
  messageForumTopicIsClosedToggled: 'topicChanged',
  messageForumTopicIsHiddenToggled: 'topicChanged',
  messagePollOptionAdded: 'pollChanged',
  messagePollOptionDeleted: 'pollChanged',
  messageChecklistTasksAdded: 'checklistChanged',
  messageChecklistTasksDone: 'checklistChanged',
  messageChatBoost: 'boosted',
  messageGift: 'gift',
  messageGiftedPremium: 'gift',
  messageGiftedStars: 'gift',
  messageGiftedTon: 'gift',
  messagePremiumGiftCode: 'gift',
  messageUpgradedGift: 'gift',
  messageGiveawayCreated: 'giveawayStarted',
  messageGiveawayCompleted: 'giveawayEnded',
  messagePaymentSuccessful: 'paid',
  messagePaymentRefunded: 'refunded',
  messageChatShared: 'sharedWithBot',
  messageUsersShared: 'sharedWithBot',
  messagePassportDataSent: 'sharedWithBot',
  messageWebAppDataSent: 'sharedWithBot',
  messageBotWriteAccessAllowed: 'botAllowed',
};

/** Nothing for content that is not a service message. */
export function toNotice(
  content: Td.MessageContent,
  senderId?: number,
): Omit<ServiceContent, 'type'> | undefined {
  switch (content._) {
    case 'messageChatAddMembers':
      return content.member_user_ids.every(id => id === senderId)
        ? { notice: 'joined' }
        : { notice: 'added', userIds: content.member_user_ids };
    case 'messageChatDeleteMember':
      return content.user_id === senderId
        ? { notice: 'left' }
        : { notice: 'removed', userIds: [content.user_id] };
    case 'messageInviteVideoChatParticipants':
      return { notice: 'videoChatInvited', userIds: content.user_ids };
    case 'messageChatChangeTitle':
      return { notice: 'renamed', detail: content.title };
    case 'messageForumTopicCreated':
      return { notice: 'topicCreated', detail: content.name };
    case 'messageGameScore':
      return { notice: 'scored', detail: String(content.score) };
    case 'messageCustomServiceAction':
      return content.text.trim()
        ? { notice: 'custom', detail: content.text }
        : undefined;
    case 'messageChatSetMessageAutoDeleteTime': {
      const seconds = content.message_auto_delete_time;
      return { notice: seconds ? 'timerSet' : 'timerOff', seconds };
    }
    default: {
      const notice = NOTICES[content._];
      return notice && { notice };
    }
  }
}
