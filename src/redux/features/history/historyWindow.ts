// The loaded part of a chat: always one gap-free run of its true history.
import {
  HISTORY_MARGIN,
  HISTORY_WINDOW_SIZE,
  SCREENFUL_OF_ROWS,
} from '../../../config/limits';
import type { Failure } from '../../../types/failure';
import type {
  Destination,
  HistoryRequest,
  IdRange,
  Message,
} from '../../../types/message';
import type { ChatEvent } from '../../../types/networkEvent';
import { countWhile } from '../../../utils/countWhile';
import {
  emptyTable,
  lookUp,
  withRecord,
  withoutRecord,
  type Table,
} from '../../../utils/table';

export interface HistoryWindow {
  chatId: number;
  /** Oldest first. */
  ids: number[];
  byId: Table<Message>;
  hasOlder: boolean;
  hasNewer: boolean;
  /** No message is newer than this. Infinity while that is unknown. */
  latestId: number;
  /** Counts the times that another run has taken this one's place. */
  run: number;
  /** What is on screen, once the list has said so. */
  visible?: IdRange;
  /** There were rows below the screen when it last said so. */
  isScrolledUp?: boolean;
  pending?: HistoryRequest;
  failure?: Failure;
  /** A jump that waits for its messages. */
  seeking?: Destination;
  /** Where the last jump led. */
  destination?: Destination;
  /** The places that jumps left, the latest last. */
  trail: number[];
  firstUnreadId?: number;
  /** The newest loaded message when the reader stopped watching. */
  leftAtId?: number;
}

/** Another run of the history, with no known link to the present one. */
export const withRun = (
  {
    chatId,
    latestId,
    run,
    trail,
    firstUnreadId,
  }: Pick<
    HistoryWindow,
    'chatId' | 'latestId' | 'run' | 'trail' | 'firstUnreadId'
  >,
  messages: Message[],
  hasNewer: boolean,
): HistoryWindow =>
  merged(
    {
      chatId,
      latestId,
      run: run + 1,
      trail,
      firstUnreadId,
      ids: [],
      byId: emptyTable,
      hasOlder: true,
      hasNewer,
    },
    messages,
  );

/** How many loaded messages lie beyond each edge of the screen. */
function margins({ ids, visible, destination }: HistoryWindow) {
  const place = destination?.id ?? Infinity;
  const { oldest = place, newest = place } = visible ?? {};
  return {
    older: countWhile(ids, id => id < oldest),
    newer: ids.length - countWhile(ids, id => id <= newest),
  };
}

function without(window: HistoryWindow, unwanted: number[]): HistoryWindow {
  const held = unwanted.filter(id => lookUp(window.byId, id));
  if (held.length === 0) return window;
  const byId = held.reduce(withoutRecord, window.byId);
  const gone = new Set(held);
  const ids = window.ids.filter(id => !gone.has(id));
  // With no message left to page from, only the latest ones can be asked for.
  return ids.length === 0 && window.hasNewer
    ? withRun(window, [], false)
    : { ...window, ids, byId };
}

/** Such a reader is carried along by arrivals, faster than the list reports. */
export const followsArrivals = ({
  isScrolledUp,
  hasNewer,
  leftAtId,
  visible,
}: HistoryWindow) =>
  visible !== undefined && !isScrolledUp && !hasNewer && leftAtId === undefined;

/** Drops the overflow from whichever end is farther from the reader. */
function trimmed(window: HistoryWindow): HistoryWindow {
  const excess = window.ids.length - HISTORY_WINDOW_SIZE;
  if (excess <= 0) return window;
  const { older, newer } = margins(window);
  return older >= newer || followsArrivals(window)
    ? { ...without(window, window.ids.slice(0, excess)), hasOlder: true }
    : { ...without(window, window.ids.slice(-excess)), hasNewer: true };
}

function merged(window: HistoryWindow, messages: Message[]): HistoryWindow {
  let { byId } = window;
  const ids = window.ids.slice();
  for (const message of messages) {
    const place = countWhile(ids, id => id < message.id);
    if (ids[place] !== message.id) ids.splice(place, 0, message.id);
    byId = withRecord(byId, message.id, message);
  }
  return trimmed({ ...window, byId, ids });
}

/** Ignores a message beyond an open end, where it would hide a gap. */
function withArrival(before: HistoryWindow, message: Message) {
  const window = { ...before, latestId: Math.max(before.latestId, message.id) };
  const { ids, hasOlder, hasNewer } = window;
  const isBeyond =
    (hasOlder && message.id < ids[0]) ||
    (hasNewer && message.id > (ids.at(-1) ?? 0));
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

/** An answer for a run that has been left behind settles nothing. */
export const withAnswerTo = (
  window: HistoryWindow,
  request: HistoryRequest,
  failure?: Failure,
) =>
  window.pending?.direction === request.direction &&
  window.pending.anchorId === request.anchorId
    ? { ...window, pending: undefined, failure }
    : window;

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
      const message = lookUp(window.byId, event.id);
      return message
        ? {
            ...window,
            byId: withRecord(window.byId, event.id, {
              ...message,
              ...event.changes,
            }),
          }
        : window;
    }
    case 'messagesDeleted':
      return without(window, event.ids);
    case 'messagesFetched': {
      const started = event.messages.filter(
        ({ id, timer }) => timer?.endsAt && lookUp(window.byId, id),
      );
      return started.length > 0 ? merged(window, started) : window;
    }
    case 'historyPage':
      return withPage(withAnswerTo(window, event), event, event.messages);
    case 'chatChanged': {
      if (!('lastMessage' in event.changes)) return window;
      const latestId = event.changes.lastMessage?.id ?? Infinity;
      // After a long absence TDLib skips ahead without announcing each message.
      const hasSkipped = latestId > (window.ids.at(-1) ?? Infinity);
      return { ...window, latestId, hasNewer: window.hasNewer || hasSkipped };
    }
    default:
      return window;
  }
}

/** The page to fetch now so that the reader does not reach an unloaded edge. */
export function nextRequest(window: HistoryWindow): HistoryRequest | undefined {
  if (window.pending || window.failure || window.seeking) return undefined;
  const { chatId, ids, destination, visible } = window;
  const { older, newer } = margins(window);
  // While the list is on its way somewhere, more rows would only move the goal.
  const margin = destination && !visible ? SCREENFUL_OF_ROWS : HISTORY_MARGIN;
  if (window.hasNewer && newer < margin)
    return { chatId, direction: 'newer', anchorId: ids.at(-1) };
  if (window.hasOlder && older < margin)
    return { chatId, direction: 'older', anchorId: ids.at(0) };
  return undefined;
}
