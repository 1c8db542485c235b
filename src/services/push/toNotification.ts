import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { Alert } from '../../types/alert';

export const CHANNELS = {
  messages: { importance: AndroidImportance.HIGH, sound: 'default' },
  silent: { importance: AndroidImportance.LOW, vibration: false },
  connection: {
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
} satisfies Record<string, Partial<AndroidChannel>>;

export type Channel = keyof typeof CHANNELS;

export interface AlertLook {
  color: string;
  channels: Record<Channel, string>;
  /** The user's own name in a conversation. */
  you: string;
  connected: { title: string; body: string };
}

const ID_PREFIX = 'chat:';

export const idFor = (chatId: number) => `${ID_PREFIX}${chatId}`;

export const chatIdIn = (id?: string) =>
  id?.startsWith(ID_PREFIX) ? Number(id.slice(ID_PREFIX.length)) : undefined;

const onChannel = (
  channelId: Channel,
  { color }: AlertLook,
): NotificationAndroid => ({
  channelId,
  color,
  smallIcon: 'ic_alert',
  pressAction: { id: 'default' },
  // Android 7 has no channels to take these from.
  importance: CHANNELS[channelId].importance,
  defaults: [
    channelId === 'messages' ? AndroidDefaults.ALL : AndroidDefaults.LIGHTS,
  ],
});

/** On Android the library reads every text but a person's name as HTML. */
function forAndroid(alert: Alert, look: AlertLook): Notification {
  const { lines, isGroup, tone } = alert;
  const title = alert.title && escapeHtml(alert.title);
  return {
    title,
    body: escapeHtml(alert.body),
    android: {
      ...onChannel(tone === 'silent' ? 'silent' : 'messages', look),
      category: AndroidCategory.MESSAGE,
      onlyAlertOnce: tone !== 'sound',
      showTimestamp: true,
      ...(lines.length > 0 && {
        timestamp: lines.at(-1)?.date,
        style: {
          type: AndroidStyle.MESSAGING,
          person: { name: look.you },
          ...(isGroup && { group: true, title }),
          messages: lines.map(({ sender, text, date }) => ({
            person: { name: sender },
            text: escapeHtml(text),
            timestamp: date,
          })),
        },
      }),
    },
  };
}

const forIos = ({ chatId, title, body, tone }: Alert): Notification => ({
  title,
  body,
  ios: {
    threadId: idFor(chatId),
    ...(tone === 'sound'
      ? { sound: 'default' }
      : {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, list: true },
        }),
  },
});

export const toNotification = (
  alert: Alert,
  look: AlertLook,
): Notification => ({
  id: idFor(alert.chatId),
  ...(Platform.OS === 'android' ? forAndroid(alert, look) : forIos(alert)),
});

export const connectionNotice = (look: AlertLook): Notification => ({
  id: 'connection',
  ...look.connected,
  android: {
    ...onChannel('connection', look),
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
    ],
    ongoing: true,
    autoCancel: false,
  },
});
