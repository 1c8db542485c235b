import { AUTO_DOWNLOAD_MAX_BYTES } from '../../../config/limits';
import type {
  Document,
  Export,
  MediaFile,
  StorageUse,
} from '../../../types/media';
import type { Message } from '../../../types/message';
import { failureOf } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { requireRoom } from '../../../utils/room';
import { recordsOf } from '../../../utils/table';
import type { AppThunk } from '../../types';
import { askPermission } from '../device/deviceThunks';
import { toastShown } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { selectFile } from './filesSelectors';
import { haltChanged } from './filesSlice';

/** Resolves with the file's path, or with nothing if it failed or was cancelled. */
export const download =
  (
    named: MediaFile,
    urgency: 'automatic' | 'wanted' = 'wanted',
  ): AppThunk<Promise<string | undefined>> =>
  (dispatch, getState, { device, network }) => {
    const { id, path, size, downloadedSize } = selectFile(getState(), named);
    const isHalted = () => getState().files.halts[id];
    if (isHalted()) dispatch(haltChanged({ id }));
    const room = path
      ? Promise.resolve()
      : requireRoom(device, size - downloadedSize);
    return room
      .then(() => network.downloadFile(id, urgency))
      .catch(error => {
        const failure = failureOf(error);
        if (failure.reason === 'diskFull' && urgency === 'wanted')
          dispatch(toastShown({ failure }));
        if (!isHalted()) dispatch(haltChanged({ id, halt: 'failed' }));
        return undefined;
      });
  };

export const cancelDownload =
  ({ id }: MediaFile): AppThunk =>
  dispatch => {
    dispatch(haltChanged({ id, halt: 'cancelled' }));
    dispatch(toastOnFailure(({ network }) => network.cancelDownload(id)));
  };

/** After a long download the user is doing something else, so it waits for another tap. */
export const openDocument =
  (chatId: number, { file, mime }: Document): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isQuick =
      selectFile(getState(), file).path || file.size <= AUTO_DOWNLOAD_MAX_BYTES;
    const path = await dispatch(download(file));
    if (path && isQuick && getState().alerts.watchedChatId === chatId)
      await dispatch(toastOnFailure(({ files }) => files.open({ path, mime })));
  };

export const shareFile = (file: Export) =>
  toastOnFailure(({ files }) => files.share(file));

export const saveFile =
  (file: Export): AppThunk<Promise<boolean>> =>
  async dispatch =>
    (await dispatch(askPermission('media'))) &&
    dispatch(toastOnFailure(({ files }) => files.save(file), 'saved'));

/**
 * Tells the sender, and starts any timer. Opening destroys what can be seen
 * only once, so for that it waits until the user has finished.
 */
export const markOpened =
  (message: Message, moment: 'start' | 'end'): AppThunk =>
  (_dispatch, _, { network }) => {
    const due = message.timer?.seconds === 0 ? 'end' : 'start';
    if (moment === due && !message.isOutgoing && !message.isOpened)
      network.openContent(message).catch(ignore);
  };

export const fetchStorageUse =
  (): AppThunk<Promise<StorageUse>> =>
  (_dispatch, _, { network }) =>
    network.getStorageUse();

/** An unsent message may hold the only copy of its file, so its chat is left alone. */
export const clearCache =
  (): AppThunk<Promise<boolean>> => (dispatch, getState) => {
    const { chats, attachments } = getState();
    const spared = recordsOf(chats.byId)
      .filter(chat => (chat.lastMessage?.sendState ?? 'sent') !== 'sent')
      .map(chat => chat.id)
      .concat(attachments.unsent.map(message => message.chatId));
    return dispatch(
      toastOnFailure(
        ({ network }) => network.clearCache(spared),
        'cacheCleared',
      ),
    );
  };
