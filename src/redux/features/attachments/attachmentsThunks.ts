import { ATTACHMENTS_MAX } from '../../../config/limits';
import type { Draft } from '../../../types/chat';
import type { PickSource, PickedFile, Upload } from '../../../types/media';
import { attempt, failureOf } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { inAlbums } from '../../../utils/media/album';
import type { AppThunk } from '../../types';
import { selectIsSecret } from '../chats/chatsSelectors';
import {
  followOwnMessage,
  saveDraft,
  sendDraft,
} from '../history/messageThunks';
import { toastShown } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { selectTray } from './attachmentsSelectors';
import { trayChanged, type Tray } from './attachmentsSlice';
import { toUpload } from './toUpload';

const changeTray =
  (chatId: number, change: (tray: Tray) => Partial<Tray>): AppThunk =>
  (dispatch, getState) => {
    const tray = selectTray(getState(), chatId);
    dispatch(trayChanged({ chatId, tray: { ...tray, ...change(tray) } }));
  };

const countStaging = (chatId: number, by: number) =>
  changeTray(chatId, tray => ({ stagingCount: tray.stagingCount + by }));

export const putInTray = (chatId: number, added: Upload[]) =>
  changeTray(chatId, tray => ({ uploads: [...tray.uploads, ...added] }));

export const pickFiles =
  (source: PickSource): AppThunk<Promise<PickedFile[]>> =>
  (dispatch, _, { files }) =>
    files.pick(source).catch(error => {
      dispatch(toastShown({ failure: failureOf(error) }));
      return [];
    });

/** One at a time, as each photo is decoded whole. A bad file does not stop the others. */
export const attach =
  (chatId: number, picked: PickedFile[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files }) => {
    const isSecret = selectIsSecret(getState(), chatId);
    const { uploads, stagingCount } = selectTray(getState(), chatId);
    const room = ATTACHMENTS_MAX - uploads.length - stagingCount;
    if (picked.length > room)
      dispatch(toastShown({ failure: { reason: 'tooManyFiles' } }));
    const taken = picked.slice(0, room);
    dispatch(countStaging(chatId, taken.length));
    for (const file of taken) {
      await dispatch(
        toastOnFailure(async services =>
          dispatch(
            putInTray(chatId, [await toUpload(services, file, isSecret)]),
          ),
        ),
      );
      dispatch(countStaging(chatId, -1));
    }
    await Promise.all(picked.map(file => files.release(file).catch(ignore)));
  };

export const detach =
  (chatId: number, upload: Upload): AppThunk =>
  (dispatch, _, { files }) => {
    dispatch(
      changeTray(chatId, tray => ({
        uploads: tray.uploads.filter(each => each !== upload),
      })),
    );
    for (const staged of [upload.file, upload.thumbnail])
      if (staged) files.discard(staged.key).catch(ignore);
  };

/** With files in the tray, the draft is their caption. What is refused goes back there. */
export const sendComposed =
  (chatId: number, draft: Draft): ReturnType<typeof sendDraft> =>
  async (dispatch, getState, { network }) => {
    const albums = inAlbums(selectTray(getState(), chatId).uploads);
    if (albums.length === 0) return dispatch(sendDraft(chatId, draft));
    dispatch(changeTray(chatId, () => ({ uploads: [] })));
    dispatch(followOwnMessage(chatId));
    // Only a text message can clear the stored draft by itself.
    dispatch(saveDraft(chatId, { text: '' }));
    for (const [index, album] of albums.entries()) {
      const caption = index === 0 ? draft : { text: '' };
      const failure = await attempt(
        network.sendUploads(chatId, album, caption),
      );
      if (failure) {
        dispatch(putInTray(chatId, albums.slice(index).flat()));
        return { failure, unsent: caption };
      }
    }
    return undefined;
  };
