import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Recording {
  chatId: number;
  replyToId?: number;
  /** Started without a finger on the button, so other buttons end it. */
  isHandsFree?: boolean;
  /** In epoch milliseconds, once the microphone is on. */
  startedAt?: number;
  /** What the user has asked for. The recorder may still be starting or stopping. */
  ending?: 'send' | 'cancel';
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: null as Recording | null,
  reducers: {
    recordingAsked: (state, { payload }: PayloadAction<Recording>) =>
      state ?? payload,
    recordingStarted: (state, { payload: startedAt }: PayloadAction<number>) =>
      state && { ...state, startedAt },
    recordingEnded: (
      state,
      { payload }: PayloadAction<Pick<Recording, 'chatId' | 'ending'>>,
    ) => (state?.chatId === payload.chatId ? { ...payload, ...state } : state),
    recorderFreed: () => null,
  },
});

export const {
  recordingAsked,
  recordingStarted,
  recordingEnded,
  recorderFreed,
} = recordingSlice.actions;
