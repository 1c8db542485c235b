import type { Origin } from '../../../types/message';
import { lookUp } from '../../../utils/table';
import type { RootState } from '../../types';

export const selectUser = (state: RootState, userId?: number) =>
  userId === undefined ? undefined : lookUp(state.peers.users, userId);

export const selectOwnUser = (state: RootState) =>
  selectUser(state, state.peers.ownId);

export const selectMembership = (state: RootState, chatId: number) =>
  lookUp(state.peers.memberships, chatId);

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
