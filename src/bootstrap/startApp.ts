import { watchAlerts } from '../redux/features/alerts/alertsThunks';
import { startNetwork } from '../redux/features/auth/authThunks';
import { watchDevice } from '../redux/features/device/deviceThunks';
import { restoreSettings } from '../redux/features/settings/settingsThunks';
import { createStore } from '../redux/store';
import type { Services } from '../services/Services';

/** Runs before the first frame, so TDLib opens while React is still mounting. */
export function startApp(services: Services) {
  const store = createStore(services);
  store.dispatch(restoreSettings());
  store.dispatch(watchDevice());
  store.dispatch(watchAlerts());
  store.dispatch(startNetwork());
  return store;
}
