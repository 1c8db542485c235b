import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { appearance: 'system' as Appearance },
  reducers: {
    appearanceSet(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
});

export const { appearanceSet } = settingsSlice.actions;
