import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { AlertItem } from '../../../types/alert';
import type { NetworkEvent } from '../../../types/networkEvent';
import { mirrorReducer } from '../../networkEvents';
import { chatClosed } from '../../openChats';
import { watchingChanged } from '../history/historySlice';

interface AlertsState {
  /** Oldest first. A chat with no news has no entry. */
  byChat: Partial<Record<number, AlertItem[]>>;
  /** The chat whose messages are on screen. */
  watchedChatId?: number;
  /** The chat of a tapped alert, until it has been opened. */
  tappedChatId?: number;
}

export const alertCleared = createAction<number>('alerts/cleared');
export const alertTapped = createAction<number>('alerts/tapped');
export const tapFollowed = createAction('alerts/tapFollowed');

function withItems(
  state: AlertsState,
  chatId: number,
  change: (items: AlertItem[]) => AlertItem[],
): AlertsState {
  const before = state.byChat[chatId] ?? [];
  const items = change(before);
  if (shallowEqual(items, before)) return state;
  const byChat = { ...state.byChat, [chatId]: items };
  if (items.length === 0) delete byChat[chatId];
  return { ...state, byChat };
}

const merging =
  (added: AlertItem[], removedIds: number[] = []) =>
  (items: AlertItem[]) => {
    const gone = new Set([...removedIds, ...added.map(item => item.id)]);
    return [...items.filter(item => !gone.has(item.id)), ...added].sort(
      (a, b) => a.id - b.id,
    );
  };

function onEvent(state: AlertsState, event: NetworkEvent): AlertsState {
  switch (event.type) {
    case 'alertsRestored':
      return event.groups.reduce(
        (next, { chatId, items }) => withItems(next, chatId, merging(items)),
        state,
      );
    case 'alertChanged':
      return withItems(
        state,
        event.chatId,
        merging(event.added, event.removedIds),
      );
    case 'alertEdited': {
      const { id, message } = event;
      return Object.keys(state.byChat).reduce(
        (next, chatId) =>
          withItems(next, Number(chatId), items =>
            items.map(item => (item.id === id ? { ...item, message } : item)),
          ),
        state,
      );
    }
    // TDLib withdraws these too, but can take a minute while it catches up.
    case 'messagesDeleted':
      return withItems(state, event.chatId, items =>
        items.filter(({ messageId = 0 }) => !event.ids.includes(messageId)),
      );
    default:
      return state;
  }
}

const unwatched = (state: AlertsState, chatId: number) =>
  state.watchedChatId === chatId
    ? { ...state, watchedChatId: undefined }
    : state;

function onAction(state: AlertsState, action: UnknownAction): AlertsState {
  if (watchingChanged.match(action)) {
    const { chatId, isWatched } = action.payload;
    return isWatched
      ? { ...state, watchedChatId: chatId }
      : unwatched(state, chatId);
  }
  if (chatClosed.match(action)) return unwatched(state, action.payload.chatId);
  if (alertCleared.match(action))
    return withItems(state, action.payload, () => []);
  if (alertTapped.match(action))
    return { ...state, tappedChatId: action.payload };
  return tapFollowed.match(action)
    ? { ...state, tappedChatId: undefined }
    : state;
}

export const alertsReducer = mirrorReducer<AlertsState>(
  { byChat: {} },
  onEvent,
  onAction,
);
