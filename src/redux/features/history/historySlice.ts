import { createAction } from '@reduxjs/toolkit';
import type { Message } from '../../../types/message';
import { mirrorReducer } from '../../networkEvents';
import {
  applyToWindow,
  windowAtLatest,
  type HistoryWindow,
} from './historyWindow';

/** One window for each open chat, by chat id. */
type HistoryState = Record<number, HistoryWindow>;

type Status = Partial<Pick<HistoryWindow, 'visible' | 'isLoading' | 'failure'>>;

export const latestShown = createAction<{
  chatId: number;
  lastMessage?: Message;
}>('history/latestShown');
export const windowStatusChanged = createAction<{ chatId: number } & Status>(
  'history/statusChanged',
);
export const windowClosed = createAction<number>('history/closed');

function update(
  state: HistoryState,
  chatId: number,
  change: (window: HistoryWindow) => HistoryWindow,
) {
  if (!(chatId in state)) return state;
  const window = change(state[chatId]);
  return window === state[chatId] ? state : { ...state, [chatId]: window };
}

export const historyReducer = mirrorReducer<HistoryState>(
  {},
  (state, event) =>
    'chatId' in event
      ? update(state, event.chatId, window => applyToWindow(window, event))
      : state,
  (state, action) => {
    if (latestShown.match(action)) {
      const { chatId, lastMessage } = action.payload;
      return { ...state, [chatId]: windowAtLatest(chatId, lastMessage) };
    }
    if (windowStatusChanged.match(action)) {
      return update(state, action.payload.chatId, window => ({
        ...window,
        ...action.payload,
      }));
    }
    if (windowClosed.match(action)) {
      const rest = { ...state };
      delete rest[action.payload];
      return rest;
    }
    return state;
  },
);
