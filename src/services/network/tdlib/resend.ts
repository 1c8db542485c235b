import type { MessageRef } from '../../../types/message';
import { asInputContent, isSendable } from './asInputContent';
import type { Request } from './connection';
import { asReplyTo, asTarget } from './inputs';
import { toMedia } from './toMedia';
import { toMessage } from './toMessage';

async function resend(request: Request, message: MessageRef) {
  const those = { chat_id: message.chatId, message_ids: [message.id] };
  const failed = await request({ _: 'getMessage', ...asTarget(message) });
  const { content, sending_state: state } = failed;
  const media = toMedia(content);
  const isRefused =
    state?._ === 'messageSendingStateFailed' && !state.can_retry;
  if (!isRefused || !isSendable(media)) {
    await request({ _: 'resendMessages', ...those });
    return;
  }
  // TDLib does not repeat a send that the server refused, but it still has the file.
  await request({
    _: 'sendMessage',
    chat_id: message.chatId,
    reply_to: asReplyTo(toMessage(failed).replyToId),
    input_message_content: asInputContent(
      media,
      'caption' in content ? content.caption : undefined,
    ),
  });
  await request({ _: 'deleteMessages', ...those });
}

/** A second tap, while the first is under way, sends no second copy. */
export function createResender(request: Request) {
  const underWay = new Set<string>();
  return async (message: MessageRef) => {
    const key = `${message.chatId} ${message.id}`;
    if (underWay.has(key)) return;
    underWay.add(key);
    await resend(request, message).finally(() => underWay.delete(key));
  };
}
