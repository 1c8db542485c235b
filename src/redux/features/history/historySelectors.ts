import type { IdRange, MessageRef } from '../../../types/message';
import { wordsIn } from '../../../utils/runs';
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
  id === undefined ? undefined : selectWindow(state, chatId)?.byId[id];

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
