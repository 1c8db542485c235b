// The native modules under the phone's services, so import this before them.
// Each library's JavaScript runs as shipped.
import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { nativeAlerts } from './nativeAlerts';
import { emitter, nativeMedia } from './nativeMedia';
import { withNativeModule } from './nativeModule';

// Only the sound library asks: MMKV brings its own stand-in.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockMedia.sound },
}));

let native;
const onDisk = path => resolve(native.folder, path.replace(/^\/phone\//, ''));
const mockMedia = nativeMedia(onDisk);
const keychain = new Map();

// The preset leaves these out.
Object.assign(Platform.constants, { Model: 'Pixel', Version: 36 });

// As on a phone, random bytes must come from the polyfill's native module.
Object.defineProperty(global, 'crypto', { value: {}, writable: true });
global.nativeCallSyncHook = () => {};

Object.assign(NativeModules, {
  Tdlib: new Proxy({}, { get: (_, method) => native.tdlib[method] }),
  Shield: { setLevel: jest.fn(), onScreenshot: jest.fn() },
  NotifeeApiModule: nativeAlerts.module,
  ...mockMedia.modules,
  RCTContacts: {
    getAllWithoutPhotos: jest.fn(async () => []),
    // As with limited access on iOS 18.
    checkPermission: () => new Promise(() => {}),
  },
  QuickBase64: {
    base64FromArrayBuffer: (bytes, isUrlSafe) =>
      Buffer.from(bytes).toString(isUrlSafe ? 'base64url' : 'base64'),
    base64ToArrayBuffer: text =>
      Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCClipboard: { ...emitter, setString: jest.fn() },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => keychain.get(service) ?? false,
    ),
    setGenericPasswordForOptions: async (options, _user, password) =>
      keychain.set(options.service, { ...options, password }),
    resetGenericPasswordForOptions: async ({ service }) =>
      keychain.delete(service),
  },
  RNLocalize: {
    getLocales: () => [{ languageTag: 'it-IT' }],
    getCountry: () => 'IT',
    uses24HourClock: () => true,
  },
});

export function withPhoneModules(network) {
  native = withNativeModule(network);
  beforeEach(() => {
    jest.clearAllMocks();
    keychain.clear();
    nativeAlerts.shown.clear();
    AppState.currentState = 'active';
  });

  return {
    keychain,
    native,
    onDisk,
    sound: mockMedia.sound,
    setNetwork: type =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        type,
        isConnected: type !== 'none',
      }),
    setAppState(state) {
      for (const [, listener] of AppState.addEventListener.mock.calls)
        listener(state);
    },
  };
}
