import { JUMP_PAGE_SIZE } from '../../../config/limits';
import type { Destination, IdRange, MessageRef } from '../../../types/message';
import { attempt } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { chatClosed, chatOpened } from '../../openChats';
import type { AppThunk } from '../../types';
import { selectIsOffline } from '../auth/authSelectors';
import { selectChat } from '../chats/chatsSelectors';
import { toastShown } from '../toasts/toastsSlice';
import {
  selectMessageIds,
  selectRowMessages,
  selectWindow,
} from './historySelectors';
import {
  jumpAbandoned,
  jumpStarted,
  latestShown,
  visibleChanged,
} from './historySlice';

export const showLatest =
  (chatId: number): AppThunk =>
  (dispatch, getState) => {
    const lastMessage = selectChat(getState(), chatId)?.lastMessage;
    dispatch(latestShown({ chatId, lastMessage }));
  };

/** Loads the messages that a jump waits for. Until they come, the reader stays where they are. */
const finishJump =
  (chatId: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { network }) => {
    const seeking = () => selectWindow(getState(), chatId)?.seeking;
    const jump = seeking();
    if (!jump) return;
    const load = (isLocal: boolean) =>
      attempt(
        network.getHistory(
          { chatId, direction: 'around', anchorId: jump.id, isLocal },
          JUMP_PAGE_SIZE,
        ),
      );
    // Without a connection TDLib would wait, however much of the page it has.
    if (selectIsOffline(getState())) await load(true);
    const failure = seeking() === jump ? await load(false) : undefined;
    if (seeking() !== jump) return;
    if (selectMessageIds(getState(), chatId).length === 0) {
      dispatch(showLatest(chatId));
    } else {
      dispatch(jumpAbandoned({ chatId }));
      dispatch(toastShown({ failure: failure ?? { reason: 'messageGone' } }));
    }
  };

const travel =
  (chatId: number, jump: Destination): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(jumpStarted({ chatId, jump }));
    return dispatch(finishJump(chatId));
  };

export const jumpTo = (
  { chatId, id }: MessageRef,
  options?: Pick<Destination, 'isFromQuote'>,
) => travel(chatId, { kind: 'message', id, ...options });

export const returnTo = ({ chatId, id }: MessageRef) =>
  travel(chatId, { kind: 'return', id });

// Trouble with any of these calls also shows when the history loads.
export const openChat =
  (chatId: number): AppThunk =>
  (dispatch, getState, { network }) => {
    const chat = selectChat(getState(), chatId);
    network.openChat(chatId).catch(ignore);
    dispatch(chatOpened({ chatId, chat }));
    dispatch(finishJump(chatId));
    if (chat?.type !== 'secret') network.findPins(chatId).catch(ignore);
    if (chat?.isMarkedUnread)
      network.setMarkedUnread(chatId, false).catch(ignore);
  };

export const closeChat =
  (chatId: number): AppThunk =>
  (dispatch, _, { network }) => {
    network.closeChat(chatId).catch(ignore);
    dispatch(chatClosed({ chatId }));
  };

/** Takes a range of rows, of which the last may be an album. */
export const reportVisible =
  (chatId: number, { oldest, newest: id }: IdRange): AppThunk =>
  (dispatch, getState) => {
    const newest =
      selectRowMessages(getState(), { chatId, id }).at(-1)?.id ?? id;
    dispatch(visibleChanged({ chatId, visible: { oldest, newest } }));
  };
