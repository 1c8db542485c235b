import { Linking, Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Permission } from '../../types/device';
import { ignore } from '../../utils/ignore';
import { createQueue } from '../../utils/queue';
import type { AlertListener, PushGateway } from './PushGateway';
import {
  CHANNELS,
  chatIdIn,
  connectionNotice,
  idFor,
  toNotification,
  type AlertLook,
  type Channel,
} from './toNotification';

const isAndroid = Platform.OS === 'android';

function toPermission({
  authorizationStatus: status,
}: NotificationSettings): Permission {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'ask';
  return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function watch({ onTap, onDismiss }: AlertListener) {
  async function report({ type, detail }: Event) {
    const chatId = chatIdIn(detail.notification?.id);
    if (chatId && type === EventType.PRESS) onTap(chatId);
    if (chatId && type === EventType.DISMISSED) onDismiss(chatId);
  }
  notifee.onBackgroundEvent(report);
  notifee.onForegroundEvent(report);
  // iOS sends the tap that launched the app as an ordinary event.
  if (isAndroid)
    notifee
      .getInitialNotification()
      // Without an action it is an old tap, which Android replays on a start from Recents.
      .then(
        detail =>
          detail?.pressAction && report({ type: EventType.PRESS, detail }),
      )
      .catch(ignore);
}

export function createNotifeeGateway(look: AlertLook): PushGateway {
  // The library works on a pool of threads, where a withdrawal could overtake its alert.
  const inTurn = createQueue();

  let hasChannels = false;
  async function display(notification: Notification) {
    if (!hasChannels)
      await notifee.createChannels(
        (Object.keys(CHANNELS) as Channel[]).map(id => ({
          id,
          name: look.channels[id],
          ...CHANNELS[id],
        })),
      );
    hasChannels = true;
    await notifee.displayNotification(notification);
  }

  // The service has no work of its own: TDLib runs for as long as the process does.
  notifee.registerForegroundService(() => new Promise(ignore));

  return {
    watch,
    getPermission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () => notifee.requestPermission().then(toPermission),
    openSettings: () =>
      isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),
    show: alert => inTurn(() => display(toNotification(alert, look))),
    withdraw: chatId =>
      inTurn(() => notifee.cancelDisplayedNotifications([idFor(chatId)])),
    withdrawAllBut: kept =>
      inTurn(async () => {
        const shown = await notifee.getDisplayedNotifications();
        const stale = shown
          .flatMap(({ id }) => chatIdIn(id) ?? [])
          .filter(chatId => !kept.includes(chatId));
        await notifee.cancelDisplayedNotifications(stale.map(idFor));
      }),
    async setStayingConnected(isOn) {
      if (!isAndroid) return;
      await inTurn(() =>
        isOn
          ? display(connectionNotice(look))
          : notifee.stopForegroundService(),
      );
    },
  };
}
