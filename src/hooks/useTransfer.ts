import { useTranslation } from 'react-i18next';
import { cancelDownload, download } from '../redux/features/files/filesThunks';
import { deleteMessage } from '../redux/features/history/messageThunks';
import type { MediaFile } from '../types/media';
import type { Message } from '../types/message';
import { formatSize } from '../utils/text';
import { useStoreDispatch } from './store';
import { useFile } from './useFile';

type Status = 'uploading' | 'downloading' | 'failed' | 'absent' | 'ready';

/** The journey of a message's file, either way. */
export function useTransfer(
  message: Message,
  named: MediaFile,
  isWanted: boolean,
) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { file = named, halt, uri, isAutomatic } = useFile(named, isWanted);

  function statusNow(): Status {
    if (message.sendState === 'pending') return 'uploading';
    if (uri) return 'ready';
    if (file.isDownloading) return 'downloading';
    return halt === 'failed' ? 'failed' : 'absent';
  }
  const status = statusNow();
  const isMoving = status === 'uploading' || status === 'downloading';
  const done = status === 'uploading' ? file.uploadedSize : file.downloadedSize;

  return {
    status,
    uri,
    path: file.path,
    isAutomatic,
    /** From 0 to 1, while it moves. */
    progress: isMoving ? Math.min(done / (file.size || 1), 1) : undefined,
    describe() {
      const size = formatSize(file.size);
      if (status === 'failed') return t('transfer.failure');
      return isMoving
        ? t('transfer.progress', { done: formatSize(done), size })
        : size;
    },
    /** Cancels it if it is moving, and otherwise downloads it. */
    toggle() {
      // For everyone, in case it has just arrived.
      if (status === 'uploading') dispatch(deleteMessage(message, true));
      else dispatch(isMoving ? cancelDownload(file) : download(file));
    },
  };
}

export type Transfer = ReturnType<typeof useTransfer>;
