import type { Failure } from '../../../types/failure';
import type { MessageRef } from '../../../types/message';
import type { NewPoll } from '../../../types/poll';
import { attempt } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { followOwnMessage } from '../history/messageThunks';
import { toastOnFailure } from '../toasts/toastsThunks';

export const sendPoll =
  (chatId: number, poll: NewPoll): AppThunk<Promise<Failure | undefined>> =>
  (dispatch, _, { network }) => {
    dispatch(followOwnMessage(chatId));
    return attempt(network.sendPoll(chatId, poll));
  };

/** With no options, it retracts. */
export const vote = (message: MessageRef, indexes: number[]) =>
  toastOnFailure(({ network }) => network.vote(message, indexes));

export const closePoll = (message: MessageRef) =>
  toastOnFailure(({ network }) => network.closePoll(message));
