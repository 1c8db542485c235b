import { combineReducers } from '@reduxjs/toolkit';
import { answersReducer } from './features/ai/answersSlice';
import { alertsReducer } from './features/alerts/alertsSlice';
import { attachmentsReducer } from './features/attachments/attachmentsSlice';
import { authSlice } from './features/auth/authSlice';
import { chatsReducer } from './features/chats/chatsSlice';
import { deviceSlice } from './features/device/deviceSlice';
import { filesReducer } from './features/files/filesSlice';
import { forwardingReducer } from './features/forwarding/forwardingSlice';
import { friendsReducer } from './features/friends/friendsSlice';
import { historyReducer } from './features/history/historySlice';
import { peersReducer } from './features/peers/peersSlice';
import { referencesReducer } from './features/references/referencesSlice';
import { searchReducer } from './features/search/searchSlice';
import { settingsSlice } from './features/settings/settingsSlice';
import { playbackReducer } from './features/sound/playbackSlice';
import { recordingSlice } from './features/sound/recordingSlice';
import { themesSlice } from './features/themes/themesSlice';
import { toastsSlice } from './features/toasts/toastsSlice';

export const rootReducer = combineReducers({
  alerts: alertsReducer,
  answers: answersReducer,
  attachments: attachmentsReducer,
  auth: authSlice.reducer,
  chats: chatsReducer,
  device: deviceSlice.reducer,
  files: filesReducer,
  forwarding: forwardingReducer,
  friends: friendsReducer,
  history: historyReducer,
  peers: peersReducer,
  playback: playbackReducer,
  recording: recordingSlice.reducer,
  references: referencesReducer,
  search: searchReducer,
  settings: settingsSlice.reducer,
  themes: themesSlice.reducer,
  toasts: toastsSlice.reducer,
});
