import type * as Td from 'tdlib-types';
import type {
  AttachmentKind,
  LinkPreview,
  MessageContent,
} from '../../../types/message';
import { isSecretChat } from './chatIds';
import { linkTo, toFormattedText } from './toFormattedText';
import { toMedia, toSticker } from './toMedia';
import { toNotice } from './toNotice';

/** For content that has no `Media`. */
const UNDRAWN: Partial<Record<Td.MessageContent['_'], AttachmentKind>> = {
  messagePhoto: 'photo',
  messageLocation: 'location',
  messageLiveLocation: 'location',
  messageVenue: 'location',
  messageContact: 'contact',
  messageCall: 'call',
  messageGroupCall: 'call',
};

export const UNSUPPORTED: MessageContent = {
  type: 'attachment',
  kind: 'unknown',
  takesCaption: false,
  text: '',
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
  chatId: number,
  senderId?: number,
): MessageContent {
  if (content._ === 'messageText') {
    const preview = content.link_preview && toPreview(content.link_preview);
    return preview || content.text.text.trim()
      ? { type: 'text', ...toFormattedText(content.text), preview }
      : UNSUPPORTED;
  }
  if (content._ === 'messageAnimatedEmoji' && content.emoji.trim()) {
    const {
      emoji,
      animated_emoji: { sticker },
    } = content;
    // Fetching its animation would tell the server what a secret message says.
    const media =
      sticker && !isSecretChat(chatId)
        ? { ...toSticker(sticker), emoji }
        : undefined;
    return { type: 'text', text: emoji, media };
  }
  const notice = toNotice(content, senderId);
  if (notice) return { type: 'service', ...notice };
  const takesCaption = 'caption' in content;
  const words = takesCaption
    ? content.caption
    : content._ === 'messagePoll' && content.description;
  const media = toMedia(content);
  return {
    type: 'attachment',
    kind: media?.kind ?? UNDRAWN[content._] ?? 'unknown',
    media,
    takesCaption,
    ...(words ? toFormattedText(words) : { text: '' }),
  };
}
