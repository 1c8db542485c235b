import { ANSWER_PATIENCE_MS, MESSAGE_MAX_LENGTH } from '../../../config/limits';
import type { Services } from '../../../services/Services';
import type { Draft } from '../../../types/chat';
import type { Failure } from '../../../types/failure';
import type { MessageAbilities, MessageRef } from '../../../types/message';
import { attempt, withPatience } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { joined, splitToFit } from '../../../utils/markedText';
import type { AppThunk } from '../../types';
import { replySent } from '../attachments/attachmentsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { dividerDismissed } from './historySlice';
import { showLatest } from './historyThunks';

type Attempt = AppThunk<Promise<Failure | undefined>>;

export const followOwnMessage =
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

/** For what is sent past the draft. It can use up the draft's reply, but not its text. */
export const sendAside =
  (
    chatId: number,
    replyToId: number | undefined,
    send: (network: Services['network']) => Promise<void>,
  ): AppThunk<Promise<boolean>> =>
  async dispatch => {
    dispatch(followOwnMessage(chatId));
    const isSent = await dispatch(
      toastOnFailure(({ network }) => send(network)),
    );
    if (isSent && replyToId) dispatch(replySent({ chatId, id: replyToId }));
    return isSent;
  };

/** For a tapped command or bot's key. */
export const sendTapped = (chatId: number, message: Draft) =>
  sendAside(chatId, message.replyToId, network =>
    network.sendMessage(chatId, message),
  );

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
