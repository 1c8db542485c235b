import { combineReducers } from '@reduxjs/toolkit';
import { answersReducer } from './features/ai/answersSlice';
import { authSlice } from './features/auth/authSlice';
import { chatsReducer } from './features/chats/chatsSlice';
import { deviceSlice } from './features/device/deviceSlice';
import { historyReducer } from './features/history/historySlice';
import { peersReducer } from './features/peers/peersSlice';
import { settingsSlice } from './features/settings/settingsSlice';
import { toastsSlice } from './features/toasts/toastsSlice';

export const rootReducer = combineReducers({
  answers: answersReducer,
  auth: authSlice.reducer,
  chats: chatsReducer,
  device: deviceSlice.reducer,
  history: historyReducer,
  peers: peersReducer,
  settings: settingsSlice.reducer,
  toasts: toastsSlice.reducer,
});
