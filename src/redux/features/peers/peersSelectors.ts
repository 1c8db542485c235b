import { i18n } from '../../../i18n';
import type { Message, Origin } from '../../../types/message';
import { lookUp } from '../../../utils/table';
import type { RootState } from '../../types';

export const selectUser = (state: RootState, userId?: number) =>
  userId === undefined ? undefined : lookUp(state.peers.users, userId);

export const selectOwnUser = (state: RootState) =>
  selectUser(state, state.peers.ownId);

/** Only such a user can join a secret chat. */
export const selectIsOtherPerson = (state: RootState, userId?: number) =>
  selectUser(state, userId)?.kind === 'person' && userId !== state.peers.ownId;

export const selectMembership = (state: RootState, chatId: number) =>
  lookUp(state.peers.memberships, chatId);

/** Of a user, or of a public group or channel. */
export const selectUsername = (state: RootState, peerId: number) =>
  (selectUser(state, peerId) ?? selectMembership(state, peerId))?.username;

/** Empty for a deleted account. */
export const selectSenderName = (
  state: RootState,
  sender: Origin,
  form: 'firstName' | 'fullName',
) =>
  typeof sender === 'string'
    ? sender
    : (selectUser(state, sender)?.[form] ??
      lookUp(state.chats.byId, sender)?.title ??
      '');

/** A message's sender, and the people that a service message is about. A new object each time. */
export function selectNamesIn(
  state: RootState,
  { senderId, content }: Message,
  form: 'firstName' | 'fullName',
) {
  const nameOf = (id: number) =>
    selectSenderName(state, id, form) || i18n.t('common.deletedAccount');
  const others = content.type === 'service' ? content.userIds : undefined;
  return { sender: nameOf(senderId), others: others?.map(nameOf).join(', ') };
}

/** Of a user or a chat. */
export const selectPhoto = (state: RootState, peerId: number) =>
  (selectUser(state, peerId) ?? lookUp(state.chats.byId, peerId))?.photo;
