import type * as Td from 'tdlib-types';
import type { Message, Origin, Reaction } from '../../../types/message';
import { mediaIn } from '../../../utils/media/content';
import { isSendable } from './asInputContent';
import { toFailure } from './errors';
import { toButtons, toKeyboard } from './toBotMarkup';
import { UNSUPPORTED, toContent } from './toContent';
import { toFormattedText } from './toFormattedText';

export const toSenderId = (sender: Td.MessageSender) =>
  sender._ === 'messageSenderUser' ? sender.user_id : sender.chat_id;

function toOrigin(origin: Td.MessageOrigin): Origin {
  switch (origin._) {
    case 'messageOriginUser':
      return origin.sender_user_id;
    case 'messageOriginHiddenUser':
      return origin.sender_name;
    case 'messageOriginChat':
      return origin.sender_chat_id;
    case 'messageOriginChannel':
      return origin.chat_id;
  }
}

export function toReactions(info?: Td.messageInteractionInfo) {
  const reactions: Reaction[] = [];
  const others = { count: 0, isChosen: false };
  for (const { type, total_count, is_chosen } of info?.reactions?.reactions ??
    []) {
    if (type._ === 'reactionTypeEmoji') {
      reactions.push({
        emoji: type.emoji,
        count: total_count,
        isChosen: is_chosen,
      });
    } else {
      others.count += total_count;
      others.isChosen ||= is_chosen;
    }
  }
  if (others.count > 0) reactions.push(others);
  return reactions.length > 0 ? reactions : undefined;
}

function toSendState(
  state: Td.MessageSendingState | undefined,
  content: Message['content'],
): Pick<Message, 'sendState' | 'sendFailure'> {
  if (state?._ !== 'messageSendingStateFailed')
    return { sendState: state ? 'pending' : 'sent' };
  return {
    sendState: 'failed',
    sendFailure: {
      ...toFailure(state.error),
      // The error's text holds the whole wait; this is what is left of it.
      retryAt: Date.now() + Math.ceil(state.retry_after * 1000),
      canRetry: state.can_retry || isSendable(mediaIn(content)),
    },
  };
}

function toTimer({
  self_destruct_type: kind,
  self_destruct_in: secondsLeft,
}: Td.message): Message['timer'] {
  return (
    kind && {
      seconds: 'self_destruct_time' in kind ? kind.self_destruct_time : 0,
      endsAt: secondsLeft ? Date.now() + secondsLeft * 1000 : undefined,
    }
  );
}

function toReply(
  message: Td.message,
): Pick<Message, 'replyToId' | 'excerpt'> | undefined {
  const { reply_to: reply, chat_id } = message;
  if (message.content._ === 'messagePinMessage')
    return { replyToId: message.content.message_id || undefined };
  if (reply?._ !== 'messageReplyToMessage') return undefined;
  const content = reply.quote
    ? { type: 'text' as const, ...toFormattedText(reply.quote.text) }
    : reply.content && toContent(reply.content, chat_id);
  return {
    replyToId: (reply.chat_id === chat_id && reply.message_id) || undefined,
    excerpt: content && {
      content,
      origin: reply.origin && toOrigin(reply.origin),
    },
  };
}

/** The parts that a sender shapes. A fault in them costs no other message of the page. */
function toBody(message: Td.message, senderId: number) {
  const reason = message.restriction_info?.restriction_reason;
  try {
    return {
      content: reason
        ? { type: 'restricted' as const, reason }
        : toContent(message.content, message.chat_id, senderId),
      buttons: toButtons(message.reply_markup),
      keyboard: toKeyboard(message.reply_markup),
      ...toReply(message),
    };
  } catch {
    return { content: UNSUPPORTED };
  }
}

export function toMessage(message: Td.message): Message {
  const senderId = toSenderId(message.sender_id);
  const body = toBody(message, senderId);
  return {
    id: message.id,
    chatId: message.chat_id,
    senderId,
    date: message.date * 1000,
    isEdited: message.edit_date > 0,
    isOutgoing: message.is_outgoing,
    isProtected: !message.can_be_saved,
    timer: toTimer(message),
    isPinned: message.is_pinned,
    albumId: Number(message.media_album_id)
      ? message.media_album_id
      : undefined,
    isOpened:
      message.content._ === 'messageVoiceNote' && message.content.is_listened,
    forwardedFrom:
      message.forward_info && toOrigin(message.forward_info.origin),
    reactions: toReactions(message.interaction_info),
    ...body,
    ...toSendState(message.sending_state, body.content),
  };
}
