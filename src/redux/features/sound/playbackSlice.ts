import { createAction } from '@reduxjs/toolkit';
import type { Message } from '../../../types/message';
import type { NetworkEvent } from '../../../types/networkEvent';
import { mediaIn } from '../../../utils/media/content';
import { mirrorReducer } from '../../networkEvents';
import { chatClosed } from '../../openChats';

/** The one sound that is loaded. */
export interface Playback {
  /** Tells one playing from the next, even of the same message. */
  turn: string;
  message: Message;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

export const playbackBegan = createAction<Playback>('playback/began');
export const playbackChanged = createAction<
  Pick<Playback, 'turn'> & Partial<Playback>
>('playback/changed');
export const playbackEnded = createAction('playback/ended');

function onEvent(playback: Playback | null, event: NetworkEvent) {
  if (!('chatId' in event) || event.chatId !== playback?.message.chatId)
    return playback;
  const { id } = playback.message;
  if (event.type === 'messageSettled' && event.oldId === id)
    return { ...playback, message: event.message };
  const isGone =
    (event.type === 'messagesDeleted' && event.ids.includes(id)) ||
    (event.type === 'messageChanged' &&
      event.id === id &&
      event.changes.content &&
      !mediaIn(event.changes.content));
  return isGone ? null : playback;
}

export const playbackReducer = mirrorReducer<Playback | null>(
  null,
  onEvent,
  (playback, action) => {
    if (playbackBegan.match(action)) return action.payload;
    if (playbackChanged.match(action) && action.payload.turn === playback?.turn)
      return { ...playback, ...action.payload };
    const hasEnded =
      playbackEnded.match(action) ||
      (chatClosed.match(action) &&
        action.payload.chatId === playback?.message.chatId);
    return hasEnded ? null : playback;
  },
);
