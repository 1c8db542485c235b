import type { FilesClient } from '../NetworkClient';
import type { Request } from './connection';
import { toFile } from './toFile';

const PRIORITIES = { automatic: 1, wanted: 32 };

/** A secret chat's files are not among them, as Telegram may no longer have those. */
const CACHED_TYPES = [
  'Animation',
  'Audio',
  'Document',
  'Photo',
  'ProfilePhoto',
  'Sticker',
  'Thumbnail',
  'Unknown',
  'Video',
  'VideoNote',
  'VoiceNote',
] as const;

const EVERY_CHAT = -1;

/** Of those that have files. The search is on the device, and reaches earlier runs. */
async function chatsWithFailedSends(request: Request) {
  const { by_chat } = await request({
    _: 'getStorageStatistics',
    chat_limit: EVERY_CHAT,
  });
  const chatIds = by_chat.map(each => each.chat_id).filter(Boolean);
  const hasOne = await Promise.all(
    chatIds.map(chat_id =>
      request({
        _: 'searchChatMessages',
        chat_id,
        filter: { _: 'searchMessagesFilterFailedToSend' },
        limit: 1,
      }).then(
        ({ messages }) => messages.length > 0,
        // A chat that is out of reach takes no retry.
        () => false,
      ),
    ),
  );
  return chatIds.filter((_, index) => hasOne[index]);
}

export const createFilesClient = (request: Request): FilesClient => ({
  async downloadFile(file_id, urgency) {
    const { local } = await request(
      {
        _: 'downloadFile',
        file_id,
        priority: PRIORITIES[urgency],
        synchronous: true,
      },
      file => ({ type: 'file', file: toFile(file) }),
    );
    return local.path;
  },
  async cancelDownload(file_id) {
    await request({ _: 'cancelDownloadFile', file_id });
  },
  async finishHandOver(generation_id, hasWorked) {
    await request({
      _: 'finishFileGeneration',
      generation_id,
      error: hasWorked
        ? undefined
        : { _: 'error', code: 400, message: 'STAGED_FILE_GONE' },
    });
  },
  async getStorageUse() {
    const [files, rest] = await Promise.all([
      request({ _: 'getStorageStatistics' }),
      request({ _: 'getStorageStatisticsFast' }),
    ]);
    return { media: files.size, messages: rest.database_size };
  },
  async clearCache(sparedChatIds) {
    const failedIn = await chatsWithFailedSends(request);
    await request({
      _: 'optimizeStorage',
      size: 0,
      ttl: 0,
      count: 0,
      immunity_delay: 0,
      file_types: CACHED_TYPES.map(name => ({ _: `fileType${name}` })),
      exclude_chat_ids: [...sparedChatIds, ...failedIn],
    });
  },
});
