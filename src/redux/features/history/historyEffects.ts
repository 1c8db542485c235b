import { HISTORY_PAGE_SIZE } from '../../../config/limits';
import { failureOf } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import type { Listen } from '../../types';
import { selectVisibleIds, selectWindow } from './historySelectors';
import { pageFailed, pageRequested } from './historySlice';
import { nextRequest } from './historyWindow';

export const keepHistoryFilled = (listen: Listen) =>
  listen({
    predicate: (_, now, before) => now.history !== before.history,
    effect(_, { dispatch, getState, extra: { network } }) {
      for (const { chatId } of Object.values(getState().history)) {
        // Read afresh, because each dispatch runs this effect again.
        const request = nextRequest(getState().history[chatId]);
        if (!request) continue;
        dispatch(pageRequested(request));
        network
          .getHistory(request, HISTORY_PAGE_SIZE)
          .catch(error =>
            dispatch(pageFailed({ ...request, failure: failureOf(error) })),
          );
      }
    },
  });

/** A message counts as read once it has been on screen with the app in front. */
export const reportViewedMessages = (listen: Listen) =>
  listen({
    predicate: (_, now, before) =>
      now.device.isForeground &&
      (now.history !== before.history || !before.device.isForeground),
    effect(_, { getState, getOriginalState, extra: { network } }) {
      const before = getOriginalState();
      for (const { chatId, visible } of Object.values(getState().history)) {
        const isReported =
          before.device.isForeground &&
          selectWindow(before, chatId)?.visible === visible;
        if (!visible || isReported) continue;
        const viewed = selectVisibleIds(getState(), chatId);
        network.markViewed(chatId, viewed).catch(ignore);
      }
    },
  });
