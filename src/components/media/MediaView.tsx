import type { Media } from '../../types/media';
import { PollView } from '../poll/PollView';
import { SoundView } from '../sound/SoundView';
import { StickerMessage } from '../stickers/StickerMessage';
import { Album } from './Album';
import { DocumentView } from './DocumentView';
import type { MediaProps } from './mediaProps';

export function MediaView({ media, ...props }: MediaProps<Media>) {
  switch (media.kind) {
    case 'document':
      return <DocumentView media={media} {...props} />;
    case 'voice':
    case 'audio':
      return <SoundView media={media} {...props} />;
    case 'sticker':
      return <StickerMessage media={media} {...props} />;
    case 'poll':
      return <PollView media={media} {...props} />;
    default:
      return <Album {...props} />;
  }
}
