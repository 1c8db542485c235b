import Tdlib from '@linnet/tdlib';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { version } from '../../package.json';
import { apiCredentials } from '../config/build';
import { i18n } from '../i18n';
import { createAiClient } from '../services/ai';
import { streamingHttp } from '../services/ai/http';
import { createKeychain } from '../services/device/keychain';
import { phone } from '../services/device/phone';
import { phoneFolder } from '../services/device/phoneFolder';
import { phoneFiles } from '../services/media/phoneFiles';
import { phonePlayer, phoneRecorder } from '../services/media/phoneSounds';
import { nativeTransport } from '../services/network/nativeTransport';
import { createTdlibClient } from '../services/network/tdlib';
import { createNotifeeGateway } from '../services/push/notifeeGateway';
import type { Services } from '../services/Services';
import { dayPalette } from '../theme/palettes';

/** Telegram lists the session under this name. */
function deviceModel() {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPhoneServices(): Services {
  const secrets = createKeychain('linnet');
  return {
    ai: createAiClient(secrets, streamingHttp),
    push: createNotifeeGateway({
      color: dayPalette.primary,
      you: i18n.t('common.you'),
      channels: i18n.t('alerts.channels', { returnObjects: true }),
      connected: i18n.t('alerts.connected', { returnObjects: true }),
    }),
    device: phone,
    files: phoneFiles,
    recorder: phoneRecorder,
    player: phonePlayer,
    // By default, one damaged byte discards every setting and theme.
    preferences: createMMKV({
      id: 'mmkv.default',
      recoveryStrategy: 'recover-on-error',
    }),
    network: createTdlibClient({
      ...apiCredentials,
      transport: nativeTransport(Tdlib),
      secrets,
      folder: phoneFolder,
      freeBytes: phone.freeBytes,
      deviceModel: deviceModel(),
      languageTag: phone.locale.languageTag,
      appVersion: version,
    }),
  };
}
