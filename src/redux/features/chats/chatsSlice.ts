import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { CHAT_PAGE_SIZE } from '../../../config/limits';
import type { Chat, ChatListName, MuteScope } from '../../../types/chat';
import type { Failure } from '../../../types/failure';
import type { ChatEvent, NetworkEvent } from '../../../types/networkEvent';
import {
  emptyTable,
  lookUp,
  withRecord,
  type Table,
} from '../../../utils/table';
import { eventsArrived, mirrorReducer } from '../../networkEvents';
import { orderIn, withChatsPlaced } from './chatOrder';

export const CHAT_LISTS: ChatListName[] = ['main', 'archive'];

interface Paging {
  status: 'idle' | 'loading' | 'complete';
  failure?: Failure;
}

interface ChatList {
  /** Top first. */
  ids: number[];
  /** How long the list should grow, given how far it has been scrolled. */
  wanted: number;
  paging: Paging;
}

interface ChatsState extends Record<ChatListName, ChatList> {
  byId: Table<Chat>;
  listedSecretIds: number[];
  mutedByDefault: Partial<Record<MuteScope, boolean>>;
  unreadInArchive: number;
}

export const moreChatsWanted = createAction<ChatListName>('chats/moreWanted');
export const chatPagingChanged = createAction<{ list: ChatListName } & Paging>(
  'chats/pagingChanged',
);

function withChat(state: ChatsState, chat: Chat): ChatsState {
  const next = { ...state, byId: withRecord(state.byId, chat.id, chat) };
  if (chat.type === 'secret') {
    const others = state.listedSecretIds.filter(id => id !== chat.id);
    next.listedSecretIds = chat.order === '0' ? others : [...others, chat.id];
  }
  return next;
}

function changesTo(chat: Chat, event: ChatEvent): Partial<Chat> | undefined {
  switch (event.type) {
    case 'chatChanged':
      return event.changes;
    case 'chatPlaced': {
      const { list, order } = event.placement;
      // A move can report the new list before it reports leaving the old one.
      return order === '0' && list !== chat.list ? undefined : event.placement;
    }
    case 'messagesDeleted':
      return event.ids.includes(chat.lastMessage?.id ?? 0)
        ? { lastMessage: undefined }
        : undefined;
    case 'activity': {
      const { senderId, kind } = event;
      const others =
        chat.activities?.filter(each => each.senderId !== senderId) ?? [];
      return { activities: kind ? [...others, { senderId, kind }] : others };
    }
    default:
      return undefined;
  }
}

function onEvent(state: ChatsState, event: NetworkEvent): ChatsState {
  if (event.type === 'chat') return withChat(state, event.chat);
  if (event.type === 'unreadInArchive')
    return { ...state, unreadInArchive: event.chatCount };
  if (event.type === 'muteDefault') {
    return {
      ...state,
      mutedByDefault: { ...state.mutedByDefault, [event.scope]: event.isMuted },
    };
  }
  if (!('chatId' in event)) return state;
  const chat = lookUp(state.byId, event.chatId);
  const changes = chat && changesTo(chat, event);
  return changes ? withChat(state, { ...chat, ...changes }) : state;
}

function onAction(state: ChatsState, action: UnknownAction): ChatsState {
  if (moreChatsWanted.match(action)) {
    const { ids, paging } = state[action.payload];
    return {
      ...state,
      [action.payload]: {
        ids,
        wanted: ids.length + CHAT_PAGE_SIZE,
        paging: { status: paging.status },
      },
    };
  }
  if (!chatPagingChanged.match(action)) return state;
  const { list, ...paging } = action.payload;
  // With nothing wanted, this is a late answer for an account that has closed.
  return state[list].wanted > 0
    ? { ...state, [list]: { ...state[list], paging } }
    : state;
}

const UNLOADED: ChatList = { ids: [], wanted: 0, paging: { status: 'idle' } };

const INITIAL: ChatsState = {
  byId: emptyTable,
  main: UNLOADED,
  archive: UNLOADED,
  listedSecretIds: [],
  mutedByDefault: {},
  unreadInArchive: 0,
};

/** Once for a whole batch, since placing a chat copies its list. */
function reordered(
  state: ChatsState,
  earlier: Table<Chat>,
  events: NetworkEvent[],
) {
  const touched = new Set<Chat>();
  for (const event of events) {
    if (event.type === 'accountClosed') earlier = emptyTable;
    const id =
      event.type === 'chat' ? event.chat.id : 'chatId' in event && event.chatId;
    const chat = id !== false && lookUp(state.byId, id);
    if (chat) touched.add(chat);
  }
  return CHAT_LISTS.reduce((next, list) => {
    const moves = [...touched]
      .map(chat => ({ chat, from: orderIn(list, lookUp(earlier, chat.id)) }))
      .filter(({ chat, from }) => from !== orderIn(list, chat));
    if (moves.length === 0) return next;
    const ids = withChatsPlaced(list, next[list].ids, next.byId, moves);
    return { ...next, [list]: { ...next[list], ids } };
  }, state);
}

const reduceRecords = mirrorReducer(INITIAL, onEvent, onAction);

export function chatsReducer(before = INITIAL, action: UnknownAction) {
  const after = reduceRecords(before, action);
  return eventsArrived.match(action)
    ? reordered(after, before.byId, action.payload)
    : after;
}
