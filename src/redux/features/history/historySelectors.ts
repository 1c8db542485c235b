import { createSelector } from '@reduxjs/toolkit';
import type { IdRange, Message, MessageRef } from '../../../types/message';
import { countWhile } from '../../../utils/countWhile';
import { joinsAlbum } from '../../../utils/media/album';
import { wordsIn } from '../../../utils/runs';
import { emptyTable, lookUp } from '../../../utils/table';
import type { RootState } from '../../types';
import type { HistoryWindow } from './historyWindow';

const NO_IDS: number[] = [];

export const selectWindow = (
  state: RootState,
  chatId: number,
): HistoryWindow | undefined => state.history[chatId];

export const selectMessageIds = (state: RootState, chatId: number) =>
  selectWindow(state, chatId)?.ids ?? NO_IDS;

export const selectMessage = (state: RootState, chatId: number, id?: number) =>
  lookUp<Message>(selectWindow(state, chatId)?.byId ?? emptyTable, id);

export const selectWords = (state: RootState, { chatId, id }: MessageRef) =>
  wordsIn(selectMessage(state, chatId, id)?.content);

export const isWithin = ({ oldest, newest }: IdRange, id: number) =>
  id >= oldest && id <= newest;

/** A new array each time. */
export function selectVisibleIds(state: RootState, chatId: number) {
  const { ids = NO_IDS, visible } = selectWindow(state, chatId) ?? {};
  return ids.filter(id => visible && isWithin(visible, id));
}

export function selectIsAwayFromLatest(state: RootState, chatId: number) {
  const window = selectWindow(state, chatId);
  return Boolean(window?.isScrolledUp || window?.hasNewer);
}

export function selectIsOnScreen(state: RootState, { chatId, id }: MessageRef) {
  const visible = selectWindow(state, chatId)?.visible;
  return (
    state.alerts.watchedChatId === chatId &&
    visible !== undefined &&
    isWithin(visible, id)
  );
}

const rowIdsOf = createSelector(
  [(window: HistoryWindow) => window.ids, window => window.byId],
  (ids, byId) =>
    ids.filter(
      (id, index) =>
        !joinsAlbum(lookUp(byId, ids[index - 1]), lookUp(byId, id)),
    ),
);

/** An album is one row, named by its first message. */
export function selectRowIds(state: RootState, chatId: number) {
  const window = selectWindow(state, chatId);
  return window ? rowIdsOf(window) : NO_IDS;
}

/** The messages in a row. A new array each time. */
export function selectRowMessages(
  state: RootState,
  { chatId, id }: MessageRef,
) {
  const ids = selectMessageIds(state, chatId);
  const first = countWhile(ids, each => each < id);
  const row = [];
  let next = selectMessage(state, chatId, id);
  while (next && (row.length === 0 || joinsAlbum(row.at(-1), next))) {
    row.push(next);
    next = selectMessage(state, chatId, ids[first + row.length]);
  }
  return row;
}
