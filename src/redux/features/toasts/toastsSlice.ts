import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { TOASTS_MAX } from '../../../config/limits';
import type { Failure } from '../../../types/failure';

export type Success = 'copied' | 'keySaved' | 'keyRemoved' | 'modelSaved';
type News = { success: Success } | { failure: Failure };
export type Toast = News & { id: string };

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: {
      prepare: (news: News) => ({ payload: { ...news, id: nanoid() } }),
      reducer: (toasts, { payload }: PayloadAction<Toast>) =>
        [...toasts, payload].slice(-TOASTS_MAX),
    },
    toastExpired: (toasts, { payload: id }: PayloadAction<string>) =>
      toasts.filter(toast => toast.id !== id),
  },
});

export const { toastShown, toastExpired } = toastsSlice.actions;
