// How the latest forward is going in each of its target chats.
import { createAction } from '@reduxjs/toolkit';
import type { Failure } from '../../../types/failure';
import type { Message } from '../../../types/message';
import type { ChatEvent } from '../../../types/networkEvent';
import { mirrorReducer } from '../../networkEvents';

export interface Forward {
  chatId: number;
  /** The copy's id while it is pending. */
  id?: number;
  sendState: Message['sendState'];
  failure?: Failure;
}

export const forwardStarted = createAction<number[]>('forwarding/started');
export const forwardRefused = createAction<{
  chatId: number;
  failure: Failure;
}>('forwarding/refused');

const failed = (chatId: number, failure: Failure): Forward => ({
  chatId,
  sendState: 'failed',
  failure,
});

function progressed(forward: Forward, event: ChatEvent): Forward {
  const { chatId, id } = forward;
  if (event.type === 'forwardQueued')
    return event.id
      ? { ...forward, id: event.id }
      : failed(chatId, { reason: 'notForwardable' });
  if (event.type === 'messageSettled' && event.oldId === id) {
    const { sendState, sendFailure: failure } = event.message;
    return { chatId, sendState, failure };
  }
  if (event.type === 'messagesDeleted' && id && event.ids.includes(id))
    return failed(chatId, { reason: 'unknown' });
  return forward;
}

function update(
  forwards: Forward[],
  chatId: number,
  change: (forward: Forward) => Forward,
) {
  const before = forwards.find(
    each => each.chatId === chatId && each.sendState === 'pending',
  );
  return before
    ? forwards.map(each => (each === before ? change(each) : each))
    : forwards;
}

export const forwardingReducer = mirrorReducer<Forward[]>(
  [],
  (forwards, event) =>
    'chatId' in event
      ? update(forwards, event.chatId, forward => progressed(forward, event))
      : forwards,
  (forwards, action) => {
    if (forwardStarted.match(action))
      return action.payload.map(chatId => ({ chatId, sendState: 'pending' }));
    if (!forwardRefused.match(action)) return forwards;
    const { chatId, failure } = action.payload;
    return update(forwards, chatId, () => failed(chatId, failure));
  },
);
