import type * as Td from 'tdlib-types';
import type {
  AttachmentKind,
  LinkPreview,
  MessageContent,
} from '../../../types/message';
import { linkTo, toFormattedText } from './toFormattedText';
import { toNotice } from './toNotice';

const ATTACHMENTS: Partial<Record<Td.MessageContent['_'], AttachmentKind>> = {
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
  messageGroupCall: 'call',
};

function toPreview(page: Td.linkPreview): LinkPreview | undefined {
  const { title, description } = page;
  const link = linkTo(page.url, { hidesHref: !page.skip_confirmation });
  return link && (title || description.text)
    ? {
        link,
        site: page.site_name || page.display_url,
        title,
        summary: description.text,
      }
    : undefined;
}

export function toContent(
  content: Td.MessageContent,
  senderId?: number,
): MessageContent {
  if (content._ === 'messageText') {
    return {
      type: 'text',
      ...toFormattedText(content.text),
      preview: content.link_preview && toPreview(content.link_preview),
    };
  }
  if (content._ === 'messageAnimatedEmoji')
    return { type: 'text', text: content.emoji };
  const notice = toNotice(content, senderId);
  if (notice) return { type: 'service', ...notice };
  const takesCaption = 'caption' in content;
  return {
    type: 'attachment',
    kind: ATTACHMENTS[content._] ?? 'unknown',
    takesCaption,
    ...(takesCaption ? toFormattedText(content.caption) : { text: '' }),
  };
}
