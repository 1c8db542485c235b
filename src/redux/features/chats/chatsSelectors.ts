import type {
  Chat,
  ChatType,
  MuteScope,
  WriteBarrier,
} from '../../../types/chat';
import type { Message } from '../../../types/message';
import { lookUp } from '../../../utils/table';
import type { RootState } from '../../types';
import {
  selectIsOtherPerson,
  selectMembership,
  selectUser,
} from '../peers/peersSelectors';

export type Delivery = Message['sendState'] | 'read';

export const selectChat = (state: RootState, chatId: number) =>
  lookUp(state.chats.byId, chatId);

export const selectIsSecret = (state: RootState, chatId: number) =>
  selectChat(state, chatId)?.type === 'secret';

export const selectTimer = (state: RootState, chatId: number) =>
  selectMembership(state, chatId)?.standing === 'secretClosed'
    ? 0
    : (selectChat(state, chatId)?.timerSeconds ?? 0);

export const isGroup = (chat?: Chat) =>
  chat?.type === 'group' || chat?.type === 'supergroup';

const MUTE_SCOPES: Record<ChatType, MuteScope> = {
  private: 'people',
  secret: 'people',
  group: 'groups',
  supergroup: 'groups',
  channel: 'channels',
};

export const selectIsMuted = (state: RootState, chat?: Chat) =>
  Boolean(
    chat &&
    (chat.isMuted ?? state.chats.mutedByDefault[MUTE_SCOPES[chat.type]]),
  );

/** Nothing for an incoming message. */
export function selectDelivery(
  state: RootState,
  message?: Message,
): Delivery | undefined {
  if (!message?.isOutgoing || message.content.type === 'service')
    return undefined;
  const chat = selectChat(state, message.chatId);
  // TDLib calls every channel post read, seen or not.
  const readUpTo = chat && chat.type !== 'channel' ? chat.readByPeerUpTo : 0;
  return message.sendState === 'sent' && message.id <= readUpTo
    ? 'read'
    : message.sendState;
}

export function selectWriteBarrier(
  state: RootState,
  chatId: number,
): WriteBarrier | undefined {
  const chat = selectChat(state, chatId);
  if (selectUser(state, chat?.userId)?.kind === 'deleted')
    return 'deletedAccount';
  if (chat?.userId && chat.isBlocked) return 'blocked';
  const standing = selectMembership(state, chatId)?.standing ?? 'member';
  if (standing === 'admin') return undefined;
  if (standing !== 'member') return standing;
  return isGroup(chat) && !chat?.membersMayWrite ? 'readOnly' : undefined;
}

/** The person with whom this chat offers a new secret one. */
export function selectSecretPartner(state: RootState, chatId: number) {
  const chat = selectChat(state, chatId);
  const barrier = selectWriteBarrier(state, chatId);
  const offers =
    chat?.type === 'secret' ? barrier === 'secretClosed' : !barrier;
  return offers && selectIsOtherPerson(state, chat?.userId)
    ? chat?.userId
    : undefined;
}

export function selectListsMembers(state: RootState, chatId: number) {
  const standing = selectMembership(state, chatId)?.standing;
  return (
    standing === 'admin' ||
    (isGroup(selectChat(state, chatId)) && standing !== 'notMember')
  );
}
