import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission, PermissionName } from '../../../types/device';

const initialState = {
  isForeground: false,
  isOnline: true,
  /** Taken as granted until the system answers, so that no invitation flashes by. */
  alertPermission: 'granted' as Permission,
  /** A refusal that is being explained. */
  refusedPermission: undefined as PermissionName | undefined,
  /** The viewer is showing media that may not be saved. */
  showsGuardedMedia: false,
  /** See `Files.origin`. */
  fileOrigin: '',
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
