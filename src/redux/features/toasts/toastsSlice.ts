import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { TOASTS_MAX } from '../../../config/limits';
import type { Failure } from '../../../types/failure';

export type Success =
  | 'copied'
  | 'forwarded'
  | 'reported'
  | 'keySaved'
  | 'keyRemoved'
  | 'modelSaved'
  | 'saved'
  | 'cacheCleared'
  | 'microphoneAllowed'
  | 'joinRequested'
  | 'themeSaved'
  | 'themeApplied';
type News = { success: Success } | { failure: Failure } | { botSays: string };
export type Toast = News & { id: string };

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: {
    shown: [] as Toast[],
    /** The height of whatever they must stay above. */
    floor: 0,
  },
  reducers: {
    toastShown: {
      prepare: (news: News) => ({ payload: { ...news, id: nanoid() } }),
      reducer(state, { payload }: PayloadAction<Toast>) {
        state.shown = [...state.shown, payload].slice(-TOASTS_MAX);
      },
    },
    toastExpired(state, { payload: id }: PayloadAction<string>) {
      state.shown = state.shown.filter(toast => toast.id !== id);
    },
    toastFloorMoved(state, { payload }: PayloadAction<number>) {
      state.floor = payload;
    },
  },
});

export const { toastShown, toastExpired, toastFloorMoved } =
  toastsSlice.actions;
