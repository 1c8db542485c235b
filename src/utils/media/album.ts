import { ALBUM_MAX_SIZE } from '../../config/limits';
import type { Upload } from '../../types/media';
import type { Message } from '../../types/message';
import { wordsIn } from '../runs';
import { visualIn } from './content';

const isTile = (message: Message) =>
  visualIn(message.content) && !message.sendFailure && !message.timer;

/** A message with anything of its own to show keeps its own bubble. */
export const joinsAlbum = (previous?: Message, message?: Message) =>
  Boolean(
    message?.albumId &&
    message.albumId === previous?.albumId &&
    isTile(previous) &&
    isTile(message) &&
    !wordsIn(message.content) &&
    !message.reactions,
  );

/** Telegram lets only files of one family share an album. */
const FAMILIES: Partial<Record<Upload['kind'], string>> = {
  photo: 'visual',
  video: 'visual',
  document: 'document',
};

/** Keeps their order. */
export function inAlbums(uploads: Upload[]) {
  const albums: Upload[][] = [];
  for (const upload of uploads) {
    const last = albums.at(-1);
    const family = FAMILIES[upload.kind];
    if (
      family &&
      last &&
      last.length < ALBUM_MAX_SIZE &&
      FAMILIES[last[0].kind] === family
    )
      last.push(upload);
    else albums.push([upload]);
  }
  return albums;
}
