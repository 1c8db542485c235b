import { combineReducers } from '@reduxjs/toolkit';
import { answersReducer } from './features/ai/answersSlice';
import { alertsReducer } from './features/alerts/alertsSlice';
import { authSlice } from './features/auth/authSlice';
import { chatsReducer } from './features/chats/chatsSlice';
import { deviceSlice } from './features/device/deviceSlice';
import { forwardingReducer } from './features/forwarding/forwardingSlice';
import { historyReducer } from './features/history/historySlice';
import { peersReducer } from './features/peers/peersSlice';
import { referencesReducer } from './features/references/referencesSlice';
import { searchReducer } from './features/search/searchSlice';
import { settingsSlice } from './features/settings/settingsSlice';
import { toastsSlice } from './features/toasts/toastsSlice';

export const rootReducer = combineReducers({
  alerts: alertsReducer,
  answers: answersReducer,
  auth: authSlice.reducer,
  chats: chatsReducer,
  device: deviceSlice.reducer,
  forwarding: forwardingReducer,
  history: historyReducer,
  peers: peersReducer,
  references: referencesReducer,
  search: searchReducer,
  settings: settingsSlice.reducer,
  toasts: toastsSlice.reducer,
});
