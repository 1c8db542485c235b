import { startApp } from '../../src/bootstrap/startApp';
import { createAiClient } from '../../src/services/ai';
import { createTdlibClient } from '../../src/services/network/tdlib';
import { memoryMedia } from './memoryMedia';
import { memoryPush } from './memoryPush';
import { memorySecrets } from './memorySecrets';
import { scriptedHttp } from './scriptedHttp';

const freeBytes = async () => 64e9;

/** The real store and adapter on `transport`, on a device that a test controls. */
export function startTestApp(
  transport,
  {
    secrets = new Map(),
    preferences = new Map(),
    staged = new Map(),
    languageTag = 'en-GB',
    addressBook = [],
    connectivity = 'wifi',
    push = memoryPush(),
    folder = { exists: async () => false, erase: async () => {} },
  } = {},
) {
  const device = {
    copied: [],
    opened: [],
    shared: [],
    asked: [],
    isAllowed: true,
    shield: 'none',
  };
  const { http, calls: aiCalls } = scriptedHttp();
  const { services, sound } = memoryMedia(staged);
  const store = startApp({
    ...services,
    ai: createAiClient(memorySecrets(secrets), http),
    preferences: {
      getString: key => preferences.get(key),
      set: (key, value) => preferences.set(key, value),
      remove: key => preferences.delete(key),
      getAllKeys: () => [...preferences.keys()],
    },
    push: push.gateway,
    device: {
      locale: { languageTag, country: 'GB', uses24HourClock: true },
      copyText: async text => device.copied.push(text),
      openLink: async href => device.opened.push(href),
      shareText: async text => device.shared.push(text),
      readAddressBook: async () => addressBook,
      freeBytes,
      hasPermission: async () => device.isAllowed,
      async requestPermission(name) {
        device.asked.push(name);
        return device.isAllowed;
      },
      openSettings: async name => device.opened.push(`settings:${name}`),
      setShield: level => (device.shield = level),
      onScreenshot: listener => (device.takeScreenshot = listener),
      watchConnectivity: listener =>
        (device.setConnectivity = listener)(connectivity),
      watchForeground: listener => (device.setForeground = listener)(true),
    },
    network: createTdlibClient({
      transport,
      secrets: memorySecrets(secrets),
      freeBytes,
      apiId: 0,
      apiHash: '',
      folder: { create: async () => '', ...folder },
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
    push,
    staged,
    sound,
    aiCalls,
    secrets,
    preferences,
    addressBook,
  };
}
