import {
  createAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Chat } from '../types/chat';
import type { ChatEvent } from '../types/networkEvent';
import { mirrorReducer } from './networkEvents';

export interface OpenedChat {
  chatId: number;
  chat?: Pick<Chat, 'lastMessage' | 'unreadCount' | 'readUpTo'>;
}

/** An action for one open chat. */
export const chatAction = <Details = unknown>(type: string) =>
  createAction(type, (payload: { chatId: number } & Details) => ({ payload }));

export const chatOpened = chatAction<OpenedChat>('openChats/opened');
export const chatClosed = chatAction('openChats/closed');

const chatIdOf = ({ payload }: UnknownAction) =>
  (payload as { chatId?: number } | undefined)?.chatId;

/** A slice with one record for each open chat, by chat id. It goes when the chat closes. */
export function perOpenChat<State>(
  create: (opened: OpenedChat) => State,
  onEvent: (state: State, event: ChatEvent) => State,
  onAction: (state: State, action: UnknownAction) => State,
): Reducer<Record<number, State>> {
  function update(
    all: Record<number, State>,
    chatId: number | undefined,
    change: (state: State) => State,
  ) {
    if (chatId === undefined || !(chatId in all)) return all;
    const next = change(all[chatId]);
    return next === all[chatId] ? all : { ...all, [chatId]: next };
  }

  return mirrorReducer<Record<number, State>>(
    {},
    (all, event) =>
      'chatId' in event
        ? update(all, event.chatId, state => onEvent(state, event))
        : all,
    (all, action) => {
      if (chatOpened.match(action))
        return { ...all, [action.payload.chatId]: create(action.payload) };
      if (!chatClosed.match(action))
        return update(all, chatIdOf(action), state => onAction(state, action));
      const rest = { ...all };
      delete rest[action.payload.chatId];
      return rest;
    },
  );
}
