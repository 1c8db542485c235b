import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  isForeground: false,
  isOnline: true,
  country: '',
  uses24HourClock: true,
  /** The start of today, in epoch milliseconds. Relative dates redraw when it moves. */
  today: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(
      state,
      { payload }: PayloadAction<Partial<typeof initialState>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
