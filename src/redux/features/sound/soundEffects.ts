import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { VOICE_MAX_MS, VOICE_MIN_MS } from '../../../config/limits';
import type { Services } from '../../../services/Services';
import type { Upload } from '../../../types/media';
import { FailureError } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { toWaveform } from '../../../utils/media/waveform';
import { requireRoom } from '../../../utils/room';
import type { AppDispatch, Listen, RootState } from '../../types';
import { putInTray } from '../attachments/attachmentsThunks';
import { askPermission } from '../device/deviceThunks';
import { markOpened } from '../files/filesThunks';
import { sendAside } from '../history/messageThunks';
import { toastShown } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { playbackEnded } from './playbackSlice';
import {
  recorderFreed,
  recordingEnded,
  recordingStarted,
} from './recordingSlice';

type Api = ListenerEffectAPI<RootState, AppDispatch, Services>;

export const stopEndedPlayback = (listen: Listen) =>
  listen({
    predicate: (_, now, before) => now.playback?.turn !== before.playback?.turn,
    effect(_, { dispatch, getOriginalState, extra: { player } }) {
      const ended = getOriginalState().playback;
      if (!ended) return;
      player.stop().catch(ignore);
      if (ended.status !== 'loading')
        dispatch(markOpened(ended.message, 'end'));
    },
  });

/** The system's question takes the finger off the button, so a yes records nothing yet. */
async function mayRecord({ dispatch, extra: { device } }: Api) {
  if (await device.hasPermission('microphone')) return true;
  if (await dispatch(askPermission('microphone')))
    dispatch(toastShown({ success: 'microphoneAllowed' }));
  return false;
}

/** Resolves with nothing if it was cancelled, or its chat left the screen. */
async function record(chatId: number, api: Api): Promise<Upload | undefined> {
  const { dispatch, getState, extra } = api;
  const ending = () =>
    getState().recording?.ending ??
    (getState().alerts.watchedChatId === chatId ? undefined : 'cancel');

  await requireRoom(extra.device);
  dispatch(playbackEnded());
  const levels: number[] = [];
  const stop = await extra.recorder
    .start(level => levels.push(level))
    .catch(() => {
      throw new FailureError({ reason: 'microphoneBusy' });
    });
  const startedAt = Date.now();
  dispatch(recordingStarted(startedAt));
  if (!ending()) await api.condition(() => Boolean(ending()), VOICE_MAX_MS);
  const ms = Math.min(Date.now() - startedAt, VOICE_MAX_MS);
  dispatch(recordingEnded({ chatId, ending: ending() ?? 'send' }));

  if (ending() === 'send' && ms >= VOICE_MIN_MS) {
    return {
      kind: 'voice',
      name: 'voice.m4a',
      file: await stop(),
      seconds: Math.round(ms / 1000),
      waveform: toWaveform(levels),
    };
  }
  // Android's recorder fails if it is stopped before it has heard anything.
  await stop().then(({ key }) => extra.files.discard(key), ignore);
  if (ending() === 'send') throw new FailureError({ reason: 'noteTooShort' });
  return undefined;
}

export const recordVoiceNotes = (listen: Listen) =>
  listen({
    predicate: (_, now, before) => Boolean(now.recording && !before.recording),
    async effect(_, api) {
      const { dispatch, getState } = api;
      const { chatId = 0, replyToId } = getState().recording ?? {};
      async function recordAndSend() {
        const note = (await mayRecord(api)) && (await record(chatId, api));
        if (!note) return;
        const isSent = await dispatch(
          sendAside(chatId, replyToId, network =>
            network.sendUploads(chatId, [note], { text: '', replyToId }),
          ),
        );
        if (!isSent) dispatch(putInTray(chatId, [note]));
      }
      await dispatch(toastOnFailure(recordAndSend));
      dispatch(recorderFreed());
    },
  });
