import type * as Td from 'tdlib-types';
import type {
  AttachmentKind,
  Message,
  MessageContent,
  ServiceNotice,
} from '../../../types/message';
import { toFailure } from './errors';
import { toFormattedText } from './toFormattedText';

type ByContent<Value> = Partial<Record<Td.MessageContent['_'], Value>>;

const ATTACHMENTS: ByContent<AttachmentKind> = {
  messagePhoto: 'photo',
  messageVideo: 'video',
  messageVideoNote: 'video',
  messageAnimation: 'gif',
  messageDocument: 'document',
  messageAudio: 'audio',
  messageVoiceNote: 'voice',
  messageSticker: 'sticker',
  messagePoll: 'poll',
  messageLocation: 'location',
  messageLiveLocation: 'location',
  messageVenue: 'location',
  messageContact: 'contact',
  messageCall: 'call',
};

const NOTICES: ByContent<ServiceNotice> = {
  messageBasicGroupChatCreate: 'created',
  messageSupergroupChatCreate: 'created',
  messageChatChangeTitle: 'renamed',
  messageChatJoinByLink: 'joined',
  messageChatJoinByRequest: 'joined',
  messagePinMessage: 'pinned',
  messageContactRegistered: 'registered',
};

function toNotice(content: Td.MessageContent, senderId?: number) {
  if (content._ === 'messageChatAddMembers')
    return content.member_user_ids[0] === senderId ? 'joined' : 'added';
  if (content._ === 'messageChatDeleteMember')
    return content.user_id === senderId ? 'left' : 'removed';
  return NOTICES[content._];
}

export function toContent(
  content: Td.MessageContent,
  senderId?: number,
): MessageContent {
  if (content._ === 'messageText')
    return { type: 'text', ...toFormattedText(content.text) };
  if (content._ === 'messageAnimatedEmoji')
    return { type: 'text', text: content.emoji };
  const notice = toNotice(content, senderId);
  if (notice) return { type: 'service', notice };
  return {
    type: 'attachment',
    kind: ATTACHMENTS[content._] ?? 'unknown',
    ...('caption' in content ? toFormattedText(content.caption) : { text: '' }),
  };
}

function toSendState(
  state?: Td.MessageSendingState,
): Pick<Message, 'sendState' | 'sendFailure'> {
  if (state?._ !== 'messageSendingStateFailed')
    return { sendState: state ? 'pending' : 'sent' };
  return {
    sendState: 'failed',
    sendFailure: {
      ...toFailure(state.error),
      // The error's text holds the whole wait; this is what is left of it.
      retryAt: Date.now() + Math.ceil(state.retry_after * 1000),
      canRetry: state.can_retry,
    },
  };
}

const toReplyToId = ({ reply_to: reply, chat_id }: Td.message) =>
  reply?._ === 'messageReplyToMessage' && reply.chat_id === chat_id
    ? reply.message_id
    : undefined;

export function toMessage(message: Td.message): Message {
  const { sender_id: sender } = message;
  const senderId =
    sender._ === 'messageSenderUser' ? sender.user_id : sender.chat_id;
  const reason = message.restriction_info?.restriction_reason;
  return {
    id: message.id,
    chatId: message.chat_id,
    senderId,
    date: message.date * 1000,
    isEdited: message.edit_date > 0,
    isOutgoing: message.is_outgoing,
    isProtected: !message.can_be_saved,
    selfDestructs: message.self_destruct_type !== undefined,
    content: reason
      ? { type: 'restricted', reason }
      : toContent(message.content, senderId),
    replyToId: toReplyToId(message),
    ...toSendState(message.sending_state),
  };
}
