import { createAction } from '@reduxjs/toolkit';
import type { ContactMatch } from '../../../types/discovery';
import type { Failure } from '../../../types/failure';
import { mirrorReducer } from '../../networkEvents';

export interface FriendsState {
  isTabOpen: boolean;
  /** Absent until the system has answered. */
  hasPermission?: boolean;
  /** The user has not yet agreed, on this account, to numbers going to Telegram. */
  needsConsent?: boolean;
  /** Names the run that is reading and matching the address book. */
  runId?: string;
  progress?: { done: number; total: number };
  matches?: ContactMatch[];
  failure?: Failure;
}

export const friendsChanged =
  createAction<Partial<FriendsState>>('friends/changed');

export const friendsReducer = mirrorReducer<FriendsState>(
  { isTabOpen: false },
  state => state,
  (state, action) =>
    friendsChanged.match(action) ? { ...state, ...action.payload } : state,
);
