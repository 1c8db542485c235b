import { ANSWER_PATIENCE_MS, MESSAGE_MAX_LENGTH } from '../../../config/limits';
import type { Draft } from '../../../types/chat';
import type { Failure } from '../../../types/failure';
import type { MessageAbilities, MessageRef } from '../../../types/message';
import { attempt, withPatience } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { joined, splitToFit } from '../../../utils/markedText';
import type { AppThunk } from '../../types';
import { toastOnFailure } from '../toasts/toastsThunks';
import { dividerDismissed } from './historySlice';
import { showLatest } from './historyThunks';

type Attempt = AppThunk<Promise<Failure | undefined>>;

const followOwnMessage =
  (chatId: number): AppThunk =>
  dispatch => {
    dispatch(dividerDismissed({ chatId }));
    dispatch(showLatest(chatId));
  };

/**
 * Text over the limit goes as several messages. Resolves with a refusal, and all
 * that it left unsent, only where no bubble was made; a later failure shows on the bubble.
 */
export const sendDraft =
  (
    chatId: number,
    draft: Draft,
  ): AppThunk<Promise<{ failure: Failure; unsent: Draft } | undefined>> =>
  async (dispatch, _, { network }) => {
    dispatch(followOwnMessage(chatId));
    const parts = splitToFit(draft, MESSAGE_MAX_LENGTH);
    let isFirst = true;
    for (const [index, part] of parts.entries()) {
      if (part.text.trim() === '') continue;
      const replyToId = isFirst ? draft.replyToId : undefined;
      const failure = await attempt(
        network.sendMessage(
          chatId,
          { ...part, replyToId },
          { clearsDraft: isFirst },
        ),
      );
      if (failure)
        return {
          failure,
          unsent: { ...joined(parts.slice(index)), replyToId },
        };
      isFirst = false;
    }
    return undefined;
  };

/** For a tapped command or bot's key. The draft stays as it is. */
export const sendTapped =
  (chatId: number, message: Draft): AppThunk<Promise<boolean>> =>
  dispatch => {
    dispatch(followOwnMessage(chatId));
    return dispatch(
      toastOnFailure(({ network }) => network.sendMessage(chatId, message)),
    );
  };

export const editText =
  (message: MessageRef, text: string): Attempt =>
  (_dispatch, _, { network }) =>
    attempt(
      withPatience(network.editMessage(message, text), ANSWER_PATIENCE_MS),
    );

/** Refused only where the user can no longer write, or has signed out. */
export const saveDraft =
  (chatId: number, draft: Draft): Attempt =>
  (_dispatch, _, { network }) =>
    attempt(network.setDraft(chatId, draft));

export const reportTyping =
  (chatId: number): AppThunk =>
  (_dispatch, _, { network }) => {
    network.reportTyping(chatId).catch(ignore);
  };

export const retrySend = (message: MessageRef) =>
  toastOnFailure(({ network }) => network.resendMessage(message));

export const deleteMessage = (message: MessageRef, forEveryone: boolean) =>
  toastOnFailure(({ network }) => network.deleteMessage(message, forEveryone));

/** Asked afresh each time, as rights lapse with no update. Nothing if the message is gone. */
export const fetchAbilities =
  (message: MessageRef): AppThunk<Promise<MessageAbilities | undefined>> =>
  (_dispatch, _, { network }) =>
    network.getAbilities(message).catch(() => undefined);
