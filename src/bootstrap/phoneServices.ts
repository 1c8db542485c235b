import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { version } from '../../package.json';
import { apiCredentials } from '../config/build';
import { createAiClient } from '../services/ai';
import { streamingHttp } from '../services/ai/http';
import { keychain } from '../services/device/keychain';
import { phone } from '../services/device/phone';
import { nativeTransport } from '../services/network/nativeTransport';
import { createTdlibClient } from '../services/network/tdlib';
import type { Services } from '../services/Services';

export const createPhoneServices = (): Services => ({
  ai: createAiClient(keychain, streamingHttp),
  device: phone,
  preferences: createMMKV(),
  network: createTdlibClient({
    ...apiCredentials,
    transport: nativeTransport,
    secrets: keychain,
    directory: `${DocumentDirectoryPath}/tdlib`,
    deviceModel:
      Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    languageTag: phone.locale.languageTag,
    appVersion: version,
  }),
});
