import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { Draft } from '../../../types/chat';
import type { Failure } from '../../../types/failure';
import type { MessageAbilities, MessageRef } from '../../../types/message';
import { attempt, withPatience } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import type { AppThunk } from '../../types';
import { toastOnFailure } from '../toasts/toastsThunks';

type Attempt = AppThunk<Promise<Failure | undefined>>;

/** Fails only when no bubble was made; a later failure shows on the bubble. */
export const sendText =
  (chatId: number, text: string, replyToId?: number): Attempt =>
  (_dispatch, _, { network }) =>
    attempt(network.sendMessage(chatId, text, replyToId));

export const editText =
  (message: MessageRef, text: string): Attempt =>
  (_dispatch, _, { network }) =>
    attempt(
      withPatience(network.editMessage(message, text), ANSWER_PATIENCE_MS),
    );

export const saveDraft =
  (chatId: number, draft: Draft): AppThunk =>
  (_dispatch, _, { network }) => {
    // Refused only where the user can no longer write, or has signed out.
    network.setDraft(chatId, draft).catch(ignore);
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
