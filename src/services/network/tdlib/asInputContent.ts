import { fromByteArray } from 'base64-js';
import type * as Td from 'tdlib-types';
import type {
  Media,
  MediaFile,
  StagedFile,
  Upload,
} from '../../../types/media';
import { packWaveform } from '../../../utils/media/waveform';

/** Starts the `conversion` of a staged file. Its key follows. */
export const STAGED = 'staged:';

/**
 * A staged file goes as a "generated" one: TDLib asks for it, then keeps it as
 * its own, and so erases it with a secret message or the cache.
 */
const asInputFile = (
  file: StagedFile | MediaFile,
  name?: string,
): Td.InputFile$Input =>
  'id' in file
    ? { _: 'inputFileId', id: file.id }
    : {
        _: 'inputFileGenerated',
        // Pictures are cached by their path, so each gets a name of its own.
        original_path: name ?? `${file.key}.jpg`,
        conversion: STAGED + file.key,
        expected_size: file.size,
      };

/** An upload, or media that TDLib already holds. */
type Sendable = Partial<Omit<Upload, 'kind' | 'file'>> & {
  kind: Upload['kind'] | 'sticker';
  file: StagedFile | MediaFile;
};

export const isSendable = (media?: Media): media is Media & Sendable =>
  media !== undefined && !['poll', 'audio', 'roundVideo'].includes(media.kind);

export function asInputContent(
  media: Sendable,
  caption?: Td.formattedText$Input,
): Td.InputMessageContent$Input {
  const { width, height, seconds: duration, thumbnail } = media;
  const file = asInputFile(media.file, media.name);
  switch (media.kind) {
    case 'photo':
      return {
        _: 'inputMessagePhoto',
        caption,
        photo: {
          _: 'inputPhoto',
          photo: asInputFile(media.file),
          width,
          height,
          thumbnail: thumbnail && {
            _: 'inputThumbnail',
            thumbnail: asInputFile(thumbnail),
            width: thumbnail.width,
            height: thumbnail.height,
          },
        },
      };
    case 'video':
      return {
        _: 'inputMessageVideo',
        caption,
        video: { _: 'inputVideo', video: file, width, height, duration },
      };
    case 'gif':
      return {
        _: 'inputMessageAnimation',
        caption,
        animation: { _: 'inputAnimation', animation: file, width, height },
      };
    case 'document':
      return {
        _: 'inputMessageDocument',
        caption,
        document: {
          _: 'inputDocument',
          document: file,
          // Or the server would convert some kinds.
          disable_content_type_detection: true,
        },
      };
    case 'voice':
      return {
        _: 'inputMessageVoiceNote',
        caption,
        voice_note: file,
        duration,
        waveform: fromByteArray(packWaveform(media.waveform ?? [])),
      };
    case 'sticker':
      return { _: 'inputMessageSticker', sticker: file };
  }
}
