import { nanoid } from '@reduxjs/toolkit';
import type { Sound } from '../../../types/media';
import type { Message, MessageRef } from '../../../types/message';
import { attempt } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import type { AppThunk, RootState } from '../../types';
import { download, markOpened } from '../files/filesThunks';
import { toastShown } from '../toasts/toastsSlice';
import { playbackBegan, playbackChanged, playbackEnded } from './playbackSlice';

export const selectPlayback = (
  { playback }: RootState,
  { chatId, id }: MessageRef,
) =>
  playback?.message.id === id && playback.message.chatId === chatId
    ? playback
    : undefined;

const begin =
  (message: Message, sound: Sound, fromMs: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { player }) => {
    if (getState().recording) return;
    const turn = nanoid();
    const isCurrent = () => getState().playback?.turn === turn;
    const onEnd = () => isCurrent() && dispatch(playbackEnded());
    const onProgress = (positionMs: number) =>
      dispatch(playbackChanged({ turn, positionMs }));
    dispatch(
      playbackBegan({ turn, message, status: 'loading', positionMs: fromMs }),
    );

    const path = await dispatch(download(sound.file));
    if (!path) onEnd();
    if (!path || !isCurrent()) return;
    const failure = await attempt(player.play(path, { onProgress, onEnd }));
    if (!isCurrent()) return;
    if (failure) {
      dispatch(playbackEnded());
      dispatch(toastShown({ failure: { reason: 'unplayable' } }));
      return;
    }
    if (fromMs > 0) player.seek(fromMs).catch(ignore);
    dispatch(playbackChanged({ turn, status: 'playing' }));
    dispatch(markOpened(message, 'start'));
  };

export const togglePlayback =
  (message: Message, sound: Sound): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, { player }) => {
    const playback = selectPlayback(getState(), message);
    if (!playback) return dispatch(begin(message, sound, 0));
    if (playback.status === 'loading') return dispatch(playbackEnded());
    const isPausing = playback.status === 'playing';
    const status = isPausing ? 'paused' : 'playing';
    dispatch(playbackChanged({ turn: playback.turn, status }));
    return player.setPaused(isPausing).catch(() => dispatch(playbackEnded()));
  };

export const seekPlayback =
  (message: Message, sound: Sound, toMs: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { player }) => {
    const positionMs = Math.max(0, Math.min(toMs, sound.seconds * 1000));
    const playback = selectPlayback(getState(), message);
    if (!playback || playback.status === 'loading')
      return dispatch(begin(message, sound, positionMs));
    dispatch(playbackChanged({ turn: playback.turn, positionMs }));
    return player.seek(positionMs).catch(ignore);
  };
