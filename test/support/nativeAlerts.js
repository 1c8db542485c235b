// The native half of react-native-notify-kit, after its own Java and Objective-C.
import { DeviceEventEmitter } from 'react-native';

const shown = new Map();
const remove = async ids => ids.forEach(id => shown.delete(id));

export const nativeAlerts = {
  shown,
  module: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    getInitialNotification: jest.fn(async () => null),
    createChannels: jest.fn(async () => {}),
    displayNotification: jest.fn(async each => shown.set(each.id, each)),
    getDisplayedNotifications: async () =>
      [...shown].map(([id, notification]) => ({ id, notification })),
    cancelAllNotificationsWithIds: remove,
    cancelDisplayedNotificationsWithIds: remove,
    stopForegroundService: () => remove(['connection']),
  },
  emit: (type, notification) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification },
    }),
};
