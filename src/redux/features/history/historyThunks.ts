import type { IdRange } from '../../../types/message';
import { ignore } from '../../../utils/ignore';
import type { AppThunk } from '../../types';
import { selectChat } from '../chats/chatsSelectors';
import { selectWindow } from './historySelectors';
import { latestShown, windowClosed, windowStatusChanged } from './historySlice';

/** Keeps what is loaded if it already reaches the latest message. */
export const showLatest =
  (chatId: number): AppThunk =>
  (dispatch, getState) => {
    if (selectWindow(getState(), chatId)?.hasNewer === false) return;
    dispatch(
      latestShown({
        chatId,
        lastMessage: selectChat(getState(), chatId)?.lastMessage,
      }),
    );
  };

// Opening and closing only tune TDLib's updates; real trouble shows when the history loads.
export const openChat =
  (chatId: number): AppThunk =>
  (dispatch, _, { network }) => {
    network.openChat(chatId).catch(ignore);
    dispatch(showLatest(chatId));
  };

export const closeChat =
  (chatId: number): AppThunk =>
  (dispatch, _, { network }) => {
    network.closeChat(chatId).catch(ignore);
    dispatch(windowClosed(chatId));
  };

export const reportVisible =
  (chatId: number, visible: IdRange): AppThunk =>
  (dispatch, getState) => {
    const known = selectWindow(getState(), chatId)?.visible;
    if (known?.oldest === visible.oldest && known.newest === visible.newest)
      return;
    dispatch(windowStatusChanged({ chatId, visible }));
  };

export const retryHistory = (chatId: number) =>
  windowStatusChanged({ chatId, failure: undefined });
