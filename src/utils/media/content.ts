import type { Media, Visual } from '../../types/media';
import type { MessageContent } from '../../types/message';

export const mediaIn = (content?: MessageContent): Media | undefined =>
  content && 'media' in content ? content.media : undefined;

export function visualIn(content?: MessageContent): Visual | undefined {
  const media = mediaIn(content);
  return media && 'width' in media ? media : undefined;
}

/** Telegram turns most GIFs into silent videos. */
export const isPicture = ({ mime }: { mime: string }) =>
  mime.startsWith('image/');
