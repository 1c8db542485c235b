import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { fetchAnswers, loadAiAccount } from './features/ai/aiEffects';
import {
  dismissWatchedAlerts,
  keepAlertsShown,
  stayConnected,
  withdrawStaleAlerts,
} from './features/alerts/alertsEffects';
import { manageStaging } from './features/attachments/attachmentsEffects';
import { noticeLostAccount } from './features/auth/authEffects';
import { keepChatListsFilled } from './features/chats/chatsEffects';
import {
  keepHistoryFilled,
  reportViewedMessages,
} from './features/history/historyEffects';
import { keepReferencesLoaded } from './features/references/referencesEffects';
import {
  findStartedTimers,
  shieldSecretChats,
} from './features/secretChats/secretChatsEffects';
import {
  recordVoiceNotes,
  stopEndedPlayback,
} from './features/sound/soundEffects';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export function createStore(services: Services) {
  const effects = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  for (const register of [
    // First, so that it sees each change before another effect dispatches the next.
    keepAlertsShown,
    dismissWatchedAlerts,
    withdrawStaleAlerts,
    stayConnected,
    shieldSecretChats,
    findStartedTimers,
    noticeLostAccount,
    fetchAnswers,
    loadAiAccount,
    keepChatListsFilled,
    keepHistoryFilled,
    keepReferencesLoaded,
    reportViewedMessages,
    manageStaging,
    recordVoiceNotes,
    stopEndedPlayback,
  ]) {
    register(effects.startListening);
  }
  return configureStore({
    reducer: rootReducer,
    // The store holds message text, which no inspector should be offered.
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(effects.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
