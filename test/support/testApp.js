import { startApp } from '../../src/bootstrap/startApp';
import { createTdlibClient } from '../../src/services/network/tdlib';

/** The real store and adapter on `transport`, on a device that a test controls. */
export function startTestApp(
  transport,
  { secrets = new Map(), preferences = new Map() } = {},
) {
  const device = { copied: [], opened: [] };
  const store = startApp({
    preferences: {
      getString: key => preferences.get(key),
      set: (key, value) => preferences.set(key, value),
    },
    device: {
      locale: { languageTag: 'en-GB', country: 'GB', uses24HourClock: true },
      copyText: async text => device.copied.push(text),
      openLink: async href => device.opened.push(href),
      watchConnectivity: listener =>
        (device.setConnectivity = listener)('wifi'),
      watchForeground: listener => (device.setForeground = listener)(true),
    },
    network: createTdlibClient({
      transport,
      secrets: {
        get: async name => secrets.get(name),
        set: async (name, value) => secrets.set(name, value),
        remove: async name => secrets.delete(name),
      },
      apiId: 0,
      apiHash: '',
      directory: '',
      deviceModel: 'Test',
      languageTag: 'en',
      appVersion: '0',
    }),
  });
  return {
    store,
    dispatch: store.dispatch,
    state: store.getState,
    device,
    secrets,
    preferences,
  };
}
