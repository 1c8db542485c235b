import type { MessageRef } from '../../../types/message';
import { failureOf } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { forwardRefused, forwardStarted } from './forwardingSlice';

export const forwardMessage =
  (message: MessageRef, chatIds: number[]): AppThunk =>
  (dispatch, _, { network }) => {
    dispatch(forwardStarted(chatIds));
    for (const chatId of chatIds) {
      network
        .forwardMessage(message, chatId)
        .catch(error =>
          dispatch(forwardRefused({ chatId, failure: failureOf(error) })),
        );
    }
  };
