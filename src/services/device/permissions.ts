import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  openSettings,
  request,
} from 'react-native-permissions';
import type { PermissionName } from '../../types/device';

const ANDROID_10 = 29;

/** Nothing where the system needs none. */
function systemName(name: PermissionName) {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android')
    return {
      contacts: IOS.CONTACTS,
      microphone: IOS.MICROPHONE,
      // The camera-roll library reads back what it saved, so the right to add is not enough.
      media: IOS.PHOTO_LIBRARY,
    }[name];
  return {
    contacts: ANDROID.READ_CONTACTS,
    microphone: ANDROID.RECORD_AUDIO,
    media:
      Platform.Version < ANDROID_10
        ? ANDROID.WRITE_EXTERNAL_STORAGE
        : undefined,
  }[name];
}

const answerOf = (ask: typeof check) => async (name: PermissionName) => {
  const permission = systemName(name);
  return !permission || ['granted', 'limited'].includes(await ask(permission));
};

export const permissions = {
  hasPermission: answerOf(check),
  requestPermission: answerOf(request),
  openSettings: () => openSettings(),
};
