import { message } from './factories';
import { td } from './schema';

/** With a path, it is on the device. */
export const file = (id, { size = 1000, path, ...local } = {}) =>
  td('file', {
    id,
    size,
    local: td('localFile', {
      path,
      is_downloading_completed: Boolean(path),
      ...local,
    }),
  });

export const downloaded = id => file(id, { path: `/files/${id}` });

/** In each of these, the file has the message's id. */
export const photoMessage = (id, { content, of = file(id), ...fields } = {}) =>
  message(id, {
    ...fields,
    content: td('messagePhoto', {
      photo: td('photo', {
        sizes: [
          td('photoSize', { type: 'x', photo: of, width: 800, height: 600 }),
        ],
      }),
      ...content,
    }),
  });

export const voiceMessage = (id, fields) =>
  message(id, {
    ...fields,
    content: td('messageVoiceNote', {
      voice_note: td('voiceNote', { duration: 20, voice: downloaded(id) }),
    }),
  });

export const stickerMessage = (id, format, fields) =>
  message(id, {
    content: td('messageSticker', {
      sticker: td('sticker', {
        emoji: '🐦',
        format: td(`stickerFormat${format}`),
        sticker: downloaded(id),
        thumbnail: td('thumbnail', { file: downloaded(id + 100) }),
        ...fields,
      }),
    }),
  });
