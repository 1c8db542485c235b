import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import { withPatience } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import type { AppThunk } from '../../types';
import { requireConnection } from '../auth/requireConnection';
import { selectIsSecret } from '../chats/chatsSelectors';
import { selectVisibleIds } from '../history/historySelectors';
import { toastOnFailure } from '../toasts/toastsThunks';

export const startSecretChat = (
  userId: number,
  onStarted: (chatId: number) => void,
) =>
  toastOnFailure(async ({ network }, getState) => {
    await requireConnection(getState);
    onStarted(
      await withPatience(network.startSecretChat(userId), ANSWER_PATIENCE_MS),
    );
  });

export const endSecretChat = (chatId: number) =>
  toastOnFailure(({ network }) => network.endSecretChat(chatId));

export const setTimer = (chatId: number, seconds: number) =>
  toastOnFailure(({ network }) => network.setTimer(chatId, seconds));

/** TDLib tells the other person if any of their messages was in the picture. */
export const reportScreenshot =
  (): AppThunk =>
  (_dispatch, getState, { network }) => {
    const state = getState();
    const chatId = state.alerts.watchedChatId;
    if (chatId && selectIsSecret(state, chatId))
      network
        .reportScreenshot(chatId, selectVisibleIds(state, chatId))
        .catch(ignore);
  };
