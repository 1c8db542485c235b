import type { TFunction } from 'i18next';
import type { Failure } from '../types/failure';
import type { Message } from '../types/message';
import { withSpoilersMasked } from '../utils/runs';
import { formatWait, secondsUntil } from '../utils/time';

export function describeFailure(
  t: TFunction,
  { reason, detail, retryAt = 0 }: Failure,
) {
  if (detail) return t('failure.detailed', { detail });
  if (reason !== 'floodWait') return t(`failure.${reason}`);
  const seconds = secondsUntil(retryAt);
  return seconds > 0
    ? t('failure.floodWait', { wait: formatWait(seconds) })
    : t('failure.floodWaitOver');
}

/** Any message as plain words, for a preview. */
export function describeMessage(
  t: TFunction,
  { content, isOutgoing, senderId, chatId }: Message,
  senderName = '',
) {
  switch (content.type) {
    case 'text':
      return withSpoilersMasked(content);
    case 'restricted':
      return content.reason;
    case 'attachment':
      return [t(`attachment.${content.kind}`), withSpoilersMasked(content)]
        .filter(Boolean)
        .join(' · ');
    case 'service':
      return t(`notice.${content.notice}`, {
        name: isOutgoing
          ? t('common.you')
          : senderName || t('common.deletedAccount'),
        context: chatId < 0 && senderId === chatId ? 'channel' : undefined,
      });
  }
}
