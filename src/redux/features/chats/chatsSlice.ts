import { createAction } from '@reduxjs/toolkit';
import { CHAT_PAGE_SIZE } from '../../../config/limits';
import type { Chat } from '../../../types/chat';
import type { Failure } from '../../../types/failure';
import {
  emptyTable,
  lookUp,
  withRecord,
  type Table,
} from '../../../utils/table';
import { mirrorReducer } from '../../networkEvents';
import { withChatPlaced } from './chatOrder';

interface Paging {
  status: 'idle' | 'loading' | 'complete';
  failure?: Failure;
}

interface ChatsState {
  byId: Table<Chat>;
  /** Ids in the main list, top first. */
  listed: number[];
  /** How long the list should grow, given how far it has been scrolled. */
  wanted: number;
  paging: Paging;
}

export const moreChatsWanted = createAction('chats/moreWanted');
export const chatPagingChanged = createAction<Paging>('chats/pagingChanged');

const withChat = (state: ChatsState, chat: Chat): ChatsState => ({
  ...state,
  listed: withChatPlaced(state.listed, state.byId, chat),
  byId: withRecord(state.byId, chat.id, chat),
});

export const chatsReducer = mirrorReducer<ChatsState>(
  { byId: emptyTable, listed: [], wanted: 0, paging: { status: 'idle' } },
  (state, event) => {
    if (event.type === 'chat') return withChat(state, event.chat);
    if (event.type !== 'chatChanged') return state;
    const chat = lookUp(state.byId, event.chatId);
    return chat ? withChat(state, { ...chat, ...event.changes }) : state;
  },
  (state, action) => {
    if (moreChatsWanted.match(action)) {
      return {
        ...state,
        wanted: state.listed.length + CHAT_PAGE_SIZE,
        paging: { status: state.paging.status },
      };
    }
    // With nothing wanted, this is a late answer for an account that has closed.
    return chatPagingChanged.match(action) && state.wanted > 0
      ? { ...state, paging: action.payload }
      : state;
  },
);
