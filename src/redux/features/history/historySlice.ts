import type { Failure } from '../../../types/failure';
import type {
  Destination,
  HistoryRequest,
  IdRange,
  Message,
} from '../../../types/message';
import { chatAction, perOpenChat } from '../../openChats';
import { applyToWindow, withAnswerTo } from './historyWindow';
import {
  openedWindow,
  withJump,
  withLatestShown,
  withPageAround,
  withVisible,
  withWatching,
} from './readingPlace';

export const pageRequested = chatAction<HistoryRequest>(
  'history/pageRequested',
);
export const pageFailed = chatAction<HistoryRequest & { failure: Failure }>(
  'history/pageFailed',
);
export const historyRetried = chatAction('history/retried');
export const visibleChanged = chatAction<{ visible: IdRange }>(
  'history/visibleChanged',
);
export const watchingChanged = chatAction<{ isWatched: boolean }>(
  'history/watchingChanged',
);
export const jumpStarted = chatAction<{ jump: Destination }>(
  'history/jumpStarted',
);
export const jumpAbandoned = chatAction('history/jumpAbandoned');
export const latestShown = chatAction<{ lastMessage?: Message }>(
  'history/latestShown',
);
export const dividerDismissed = chatAction('history/dividerDismissed');

export const historyReducer = perOpenChat(
  openedWindow,
  (window, event) =>
    event.type === 'historyPage' && event.direction === 'around'
      ? withPageAround(window, event, event.messages)
      : applyToWindow(window, event),
  (window, action) => {
    if (pageRequested.match(action))
      return { ...window, pending: action.payload };
    if (pageFailed.match(action))
      return withAnswerTo(window, action.payload, action.payload.failure);
    if (historyRetried.match(action)) return { ...window, failure: undefined };
    if (visibleChanged.match(action))
      return withVisible(window, action.payload.visible);
    if (watchingChanged.match(action))
      return withWatching(window, action.payload.isWatched);
    if (jumpStarted.match(action)) return withJump(window, action.payload.jump);
    if (latestShown.match(action))
      return withLatestShown(window, action.payload.lastMessage);
    if (jumpAbandoned.match(action)) return { ...window, seeking: undefined };
    if (dividerDismissed.match(action))
      return { ...window, firstUnreadId: undefined };
    return window;
  },
);
