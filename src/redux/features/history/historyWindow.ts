// The loaded part of a chat: always one gap-free run of its true history.
import { HISTORY_MARGIN, HISTORY_WINDOW_SIZE } from '../../../config/limits';
import type { Failure } from '../../../types/failure';
import type { HistoryRequest, IdRange, Message } from '../../../types/message';
import type { ChatEvent } from '../../../types/networkEvent';
import { countWhile } from '../../../utils/countWhile';

export interface HistoryWindow {
  chatId: number;
  /** Oldest first. */
  ids: number[];
  byId: Partial<Record<number, Message>>;
  hasOlder: boolean;
  hasNewer: boolean;
  /** What is on screen. Until the list reports it, the reader is at the newest message. */
  visible?: IdRange;
  isLoading: boolean;
  failure?: Failure;
}

export const windowAtLatest = (
  chatId: number,
  last?: Message,
): HistoryWindow => ({
  chatId,
  ids: last ? [last.id] : [],
  byId: last ? { [last.id]: last } : {},
  hasOlder: true,
  hasNewer: false,
  isLoading: false,
});

/** How many loaded messages lie beyond each edge of the screen. */
function margins({ ids, visible }: HistoryWindow) {
  return {
    older: visible ? countWhile(ids, id => id < visible.oldest) : ids.length,
    newer: visible
      ? ids.length - countWhile(ids, id => id <= visible.newest)
      : 0,
  };
}

function without(window: HistoryWindow, unwanted: number[]): HistoryWindow {
  if (!unwanted.some(id => window.byId[id])) return window;
  const byId = { ...window.byId };
  for (const id of unwanted) delete byId[id];
  const ids = window.ids.filter(id => byId[id]);
  // With no message left to page from, only the latest ones can be asked for.
  return ids.length === 0 && window.hasNewer
    ? windowAtLatest(window.chatId)
    : { ...window, ids, byId };
}

/** Drops the overflow from whichever end is farther from the reader. */
function trimmed(window: HistoryWindow): HistoryWindow {
  const excess = window.ids.length - HISTORY_WINDOW_SIZE;
  if (excess <= 0) return window;
  const { older, newer } = margins(window);
  return older >= newer
    ? { ...without(window, window.ids.slice(0, excess)), hasOlder: true }
    : { ...without(window, window.ids.slice(-excess)), hasNewer: true };
}

function merged(window: HistoryWindow, messages: Message[]): HistoryWindow {
  const byId = { ...window.byId };
  const ids = window.ids.slice();
  for (const message of messages) {
    if (!byId[message.id]) ids.push(message.id);
    byId[message.id] = message;
  }
  return trimmed({ ...window, byId, ids: ids.sort((a, b) => a - b) });
}

/** Ignores a message beyond an open end, where it would hide a gap. */
function withArrival(window: HistoryWindow, message: Message) {
  const { ids, hasOlder, hasNewer } = window;
  const isBeyond =
    (hasOlder && message.id < ids[0]) ||
    (hasNewer && message.id > ids[ids.length - 1]);
  return isBeyond ? window : merged(window, [message]);
}

function withPage(
  window: HistoryWindow,
  { direction, anchorId }: HistoryRequest,
  page: Message[],
) {
  const isOlder = direction === 'older';
  const stillAdjoins =
    anchorId === undefined
      ? !window.hasNewer
      : anchorId === window.ids.at(isOlder ? 0 : -1);
  if (!stillAdjoins) return window;
  const edge = anchorId ?? Infinity;
  const beyond = page.filter(({ id }) => (isOlder ? id < edge : id > edge));
  // Pages are often short; only an empty one marks the end.
  if (beyond.length > 0) return merged(window, beyond);
  return isOlder
    ? { ...window, hasOlder: false }
    : { ...window, hasNewer: false };
}

export function applyToWindow(
  window: HistoryWindow,
  event: ChatEvent,
): HistoryWindow {
  switch (event.type) {
    case 'messageAdded':
      return withArrival(window, event.message);
    case 'messageSettled':
      return withArrival(without(window, [event.oldId]), event.message);
    case 'messageChanged': {
      const message = window.byId[event.id];
      return message
        ? {
            ...window,
            byId: {
              ...window.byId,
              [event.id]: { ...message, ...event.changes },
            },
          }
        : window;
    }
    case 'messagesDeleted':
      return without(window, event.ids);
    case 'historyPage':
      return { ...withPage(window, event, event.messages), isLoading: false };
    case 'chatChanged': {
      // After a long absence TDLib skips ahead without announcing each message.
      const newest = window.ids.at(-1);
      const hasSkipped =
        'lastMessage' in event.changes &&
        newest !== undefined &&
        (event.changes.lastMessage?.id ?? Infinity) > newest;
      return hasSkipped && !window.hasNewer
        ? { ...window, hasNewer: true }
        : window;
    }
  }
}

/** The page to fetch now so that the reader does not reach an unloaded edge. */
export function nextRequest(window: HistoryWindow): HistoryRequest | undefined {
  if (window.isLoading || window.failure) return undefined;
  const { chatId, ids } = window;
  const { older, newer } = margins(window);
  if (window.hasNewer && newer < HISTORY_MARGIN)
    return { chatId, direction: 'newer', anchorId: ids.at(-1) };
  if (window.hasOlder && older < HISTORY_MARGIN)
    return { chatId, direction: 'older', anchorId: ids.at(0) };
  return undefined;
}
