import type { TFunction } from 'i18next';
import type { Failure } from '../types/failure';
import type { Media } from '../types/media';
import type { Message, MessageContent } from '../types/message';
import { withSpoilersMasked } from '../utils/runs';
import { formatTimer, formatWait, secondsUntil, toSpan } from '../utils/time';

export function describeFailure(
  t: TFunction,
  { reason, detail, subject = '', retryAt = 0 }: Failure,
) {
  if (detail) return t('failure.detailed', { detail });
  if (reason !== 'floodWait') return t(`failure.${reason}`, { subject });
  const seconds = secondsUntil(retryAt);
  return seconds > 0
    ? t('failure.floodWait', { wait: formatWait(seconds) })
    : t('failure.floodWaitOver');
}

export function describeTimer(t: TFunction, seconds: number) {
  const { unit, count } = toSpan(seconds);
  return seconds ? t(`timer.${unit}`, { count }) : t('timer.off');
}

/** A count of 0 is unknown. */
export function describeAudience(t: TFunction, isChannel: boolean, count = 0) {
  if (!count) return t(isChannel ? 'chat.channel' : 'chat.group');
  return t(isChannel ? 'chat.subscribers' : 'chat.members', { count });
}

function nameOf(media?: Media) {
  if (media?.kind === 'poll') return media.question;
  if (media?.kind === 'sticker') return media.emoji;
  return media && 'name' in media ? media.name : '';
}

/** Content as plain words, for a preview. */
export function describeContent(t: TFunction, content: MessageContent) {
  switch (content.type) {
    case 'text':
      return withSpoilersMasked(content);
    case 'restricted':
      return content.reason;
    case 'attachment':
      return [
        t(`attachment.${content.kind}`),
        withSpoilersMasked(content) || nameOf(content.media),
      ]
        .filter(Boolean)
        .join(' · ');
    case 'service':
      return '';
  }
}

/** A service message also needs the names of its people. */
export function describeMessage(
  t: TFunction,
  { content, isOutgoing, senderId, chatId }: Message,
  names: { sender: string; others?: string },
) {
  if (content.type !== 'service') return describeContent(t, content);
  return t(`notice.${content.notice}`, {
    name: isOutgoing ? t('common.you') : names.sender,
    detail: content.seconds
      ? formatTimer(content.seconds)
      : (content.detail ?? names.others ?? ''),
    context: chatId < 0 && senderId === chatId ? 'channel' : undefined,
  });
}
