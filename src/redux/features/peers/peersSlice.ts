import type { Membership, User } from '../../../types/chat';
import {
  emptyTable,
  lookUp,
  withRecord,
  type Table,
} from '../../../utils/table';
import { mirrorReducer } from '../../networkEvents';

interface PeersState {
  ownId?: number;
  users: Table<User>;
  /** By chat id. */
  memberships: Table<Membership>;
}

export const peersReducer = mirrorReducer<PeersState>(
  { users: emptyTable, memberships: emptyTable },
  (state, event) => {
    switch (event.type) {
      case 'ownId':
        return { ...state, ownId: event.userId };
      case 'user':
        return {
          ...state,
          users: withRecord(state.users, event.user.id, event.user),
        };
      case 'lastSeen': {
        const user = lookUp(state.users, event.userId);
        if (!user) return state;
        const seen = { ...user, lastSeen: event.lastSeen };
        return { ...state, users: withRecord(state.users, user.id, seen) };
      }
      case 'membership': {
        const { membership } = event;
        return {
          ...state,
          memberships: withRecord(
            state.memberships,
            membership.chatId,
            membership,
          ),
        };
      }
      default:
        return state;
    }
  },
);
