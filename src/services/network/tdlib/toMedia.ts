import { toByteArray } from 'base64-js';
import type * as Td from 'tdlib-types';
import { SECRET_THUMBNAIL_EDGE, STILL_MIN_EDGE } from '../../../config/limits';
import type { Dimensions, Media, Sticker, Visual } from '../../../types/media';
import { plainFileName } from '../../../utils/media/fileName';
import { unpackWaveform } from '../../../utils/media/waveform';
import { toFile, toStill } from './toFile';
import { toPoll } from './toPoll';

const STICKER_FORMATS: Record<Td.StickerFormat['_'], Sticker['format']> = {
  stickerFormatWebp: 'picture',
  stickerFormatTgs: 'animation',
  stickerFormatWebm: 'video',
};

export const toSticker = (sticker: Td.sticker): Sticker => ({
  kind: 'sticker',
  file: toFile(sticker.sticker),
  emoji: sticker.emoji,
  format: STICKER_FORMATS[sticker.format._],
  still: toStill(sticker.thumbnail),
});

function coverOf(content: { is_secret: boolean; has_spoiler?: boolean }) {
  if (content.is_secret) return 'timed';
  return content.has_spoiler ? 'spoiler' : undefined;
}

const longEdge = ({ width, height }: Dimensions) => Math.max(width, height);

function toPhoto(content: Td.messagePhoto): Visual | undefined {
  const { minithumbnail, sizes: all } = content.photo;
  // 'i' is the picture as it was sent, and 't' its thumbnail. Unless the chat is
  // secret, the server makes its own sizes and serves only those.
  const original = all.find(size => size.type === 'i');
  const served = all.filter(size => !['i', 't'].includes(size.type));
  const sizes = (served.length > 0 ? served : all).sort(
    (a, b) => longEdge(a) - longEdge(b),
  );
  const full = sizes.at(-1);
  if (!full) return undefined;
  const fileOf = ({ photo }: Td.photoSize) =>
    original && served.length > 0
      ? { ...toFile(original.photo), successor: toFile(photo) }
      : toFile(photo);
  const tiny = sizes.find(size => longEdge(size) <= SECRET_THUMBNAIL_EDGE);
  return {
    kind: 'photo',
    file: fileOf(full),
    mime: 'image/jpeg',
    width: full.width,
    height: full.height,
    still: fileOf(sizes.find(size => longEdge(size) >= STILL_MIN_EDGE) ?? full),
    placeholder: minithumbnail?.data ?? (tiny && toFile(tiny.photo)),
    cover: coverOf(content),
  };
}

function toFootage(
  kind: Visual['kind'],
  footage: Td.video | Td.animation | Td.videoNote,
  cover: Visual['cover'],
): Visual {
  const isRound = footage._ === 'videoNote';
  return {
    kind,
    file: toFile(footage._ === 'animation' ? footage.animation : footage.video),
    mime: (!isRound && footage.mime_type) || 'video/mp4',
    width: isRound ? footage.length : footage.width,
    height: isRound ? footage.length : footage.height,
    seconds: footage.duration,
    still: toStill(footage.thumbnail),
    placeholder: footage.minithumbnail?.data,
    cover,
  };
}

/** Nothing for content that Linnet does not draw. */
export function toMedia(content: Td.MessageContent): Media | undefined {
  switch (content._) {
    case 'messagePhoto':
      return toPhoto(content);
    case 'messageVideo':
      return toFootage('video', content.video, coverOf(content));
    case 'messageAnimation':
      return toFootage('gif', content.animation, coverOf(content));
    case 'messageVideoNote':
      return toFootage('roundVideo', content.video_note, coverOf(content));
    case 'messageDocument': {
      const { document, mime_type: mime, file_name } = content.document;
      const name = plainFileName(file_name);
      return { kind: 'document', file: toFile(document), mime, name };
    }
    case 'messageAudio':
      return {
        kind: 'audio',
        file: toFile(content.audio.audio),
        mime: content.audio.mime_type,
        name: content.audio.title || plainFileName(content.audio.file_name),
        performer: content.audio.performer,
        seconds: content.audio.duration,
      };
    case 'messageVoiceNote':
      return {
        kind: 'voice',
        file: toFile(content.voice_note.voice),
        seconds: content.voice_note.duration,
        waveform: unpackWaveform(toByteArray(content.voice_note.waveform)),
      };
    case 'messageSticker':
      return toSticker(content.sticker);
    case 'messagePoll':
      return toPoll(content.poll);
    default:
      return undefined;
  }
}
