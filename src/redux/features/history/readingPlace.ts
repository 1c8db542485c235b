// Where the reader is in a chat's history: opening, jumps, and the way back.
import { shallowEqual } from 'react-redux';
import type {
  Destination,
  HistoryRequest,
  IdRange,
  Message,
} from '../../../types/message';
import { joinsAlbum } from '../../../utils/media/album';
import { lookUp } from '../../../utils/table';
import type { OpenedChat } from '../../openChats';
import { withRun, type HistoryWindow } from './historyWindow';

const headingFor = (
  window: HistoryWindow,
  destination: Destination,
): HistoryWindow => ({
  ...window,
  destination,
  seeking: undefined,
  visible: undefined,
});

/** An album's row goes by the id of its first message. */
function rowOf({ ids, byId }: HistoryWindow, id: number) {
  let index = ids.indexOf(id);
  while (joinsAlbum(lookUp(byId, ids[index - 1]), lookUp(byId, ids[index])))
    index--;
  return ids[index];
}

/** Nothing if the window lacks the jump's message. */
function landed(window: HistoryWindow, jump: Destination) {
  const { ids, byId } = window;
  const nearest = ids.filter(id => id <= jump.id).at(-1) ?? ids.at(0);
  if (!nearest || (jump.kind === 'message' && nearest !== jump.id))
    return undefined;
  if (jump.kind !== 'unread')
    return headingFor(window, { ...jump, id: rowOf(window, nearest) });
  const unreadId = ids.find(
    id => id > jump.id && !lookUp(byId, id)?.isOutgoing,
  );
  const firstUnreadId = unreadId && rowOf(window, unreadId);
  return headingFor(
    { ...window, firstUnreadId },
    { ...jump, id: firstUnreadId ?? rowOf(window, nearest) },
  );
}

/** What is on the device may start after the place, and landing there would read all that lies between. */
const reaches = (
  cached: Message[],
  { id, unreadCount = Infinity }: Destination,
) =>
  cached.some(message => message.id <= id) ||
  cached.filter(message => !message.isOutgoing).length >= unreadCount;

export function openedWindow({ chatId, chat }: OpenedChat): HistoryWindow {
  const last = chat?.lastMessage;
  const blank = { chatId, latestId: last?.id ?? Infinity, run: 0, trail: [] };
  const atLatest = withRun(blank, last ? [last] : [], false);
  if (!chat?.unreadCount) return atLatest;
  const jump = {
    kind: 'unread',
    id: chat.readUpTo,
    unreadCount: chat.unreadCount,
  } as const;
  return (
    (last && reaches([last], jump) && landed(atLatest, jump)) || {
      ...withRun(blank, [], true),
      seeking: jump,
    }
  );
}

/** The trail once `jump` has been made. Only a chain of quotes leaves more than one place. */
function trailAfter(
  { trail, visible, destination, ids }: HistoryWindow,
  jump: Destination,
) {
  if (jump.kind === 'return') return trail.slice(0, -1);
  const here =
    visible?.newest ?? Math.min(destination?.id ?? Infinity, ids.at(-1) ?? 0);
  return here && (jump.isFromQuote || trail.length === 0)
    ? [...trail, here]
    : trail;
}

export function withJump(
  window: HistoryWindow,
  jump: Destination,
): HistoryWindow {
  const trail = trailAfter(window, jump);
  return (
    (lookUp(window.byId, jump.id) && landed({ ...window, trail }, jump)) ?? {
      ...window,
      seeking: jump,
    }
  );
}

export function withPageAround(
  window: HistoryWindow,
  { anchorId, isLocal }: HistoryRequest,
  page: Message[],
) {
  const { seeking: jump, ids, latestId } = window;
  if (!jump || jump.id !== anchorId) return window;
  if (isLocal && !reaches(page, jump)) return window;
  const hasNewer = page.every(({ id }) => id < latestId);
  const run = withRun(
    { ...window, trail: trailAfter(window, jump) },
    page,
    hasNewer,
  );
  return landed(run, { ...jump, isFromOlder: jump.id > ids[0] }) ?? window;
}

/** Keeps what is loaded if it already reaches the latest message. */
export function withLatestShown(window: HistoryWindow, last?: Message) {
  const run = window.hasNewer
    ? withRun(window, last ? [last] : [], false)
    : window;
  return headingFor({ ...run, trail: [] }, { kind: 'latest', id: Infinity });
}

/** A place that the reader has scrolled back to, or past, needs no way back. */
export function withVisible(
  window: HistoryWindow,
  visible: IdRange,
): HistoryWindow {
  const isScrolledUp = visible.newest !== window.ids.at(-1);
  if (shallowEqual(visible, window.visible))
    return isScrolledUp === window.isScrolledUp
      ? window
      : { ...window, isScrolledUp };
  const before = window.visible ?? visible;
  const oldest = Math.min(before.oldest, visible.oldest);
  const newest = Math.max(before.newest, visible.newest);
  const trail = window.trail.filter(id => id < oldest || id > newest);
  return { ...window, visible, isScrolledUp, trail };
}

/**
 * Someone who left at the end comes back to the first message that they missed.
 * Anyone else is put back, since a hidden list does not hold its place as it grows.
 */
export function withWatching(
  window: HistoryWindow,
  isWatched: boolean,
): HistoryWindow {
  const newest = window.ids.at(-1) ?? 0;
  if (!isWatched) return { ...window, leftAtId: newest };
  const { leftAtId = newest, ...resumed } = window;
  const seenId = window.visible?.newest;
  if (seenId === undefined || newest === leftAtId) return resumed;
  return (
    landed(resumed, {
      kind: seenId === leftAtId ? 'unread' : 'return',
      id: seenId,
    }) ?? resumed
  );
}
