import type * as Td from 'tdlib-types';
import type { MuteScope } from '../../../types/chat';
import type { AlertsClient } from '../NetworkClient';
import type { Request } from './connection';

const FOREVER = 2 ** 31 - 1;

const SCOPES: Record<MuteScope, Td.NotificationSettingsScope> = {
  people: { _: 'notificationSettingsScopePrivateChats' },
  groups: { _: 'notificationSettingsScopeGroupChats' },
  channels: { _: 'notificationSettingsScopeChannelChats' },
};

// Settings are replaced as a whole, so each change starts from the present ones.
export const createAlertsClient = (request: Request): AlertsClient => ({
  async setMuted(chat_id, isMuted) {
    const chat = await request({ _: 'getChat', chat_id });
    await request({
      _: 'setChatNotificationSettings',
      chat_id,
      notification_settings: {
        ...chat.notification_settings,
        use_default_mute_for: false,
        mute_for: isMuted ? FOREVER : 0,
      },
    });
  },
  async setMutedByDefault(kind, isMuted) {
    const scope = SCOPES[kind];
    const present = await request({ _: 'getScopeNotificationSettings', scope });
    await request({
      _: 'setScopeNotificationSettings',
      scope,
      notification_settings: { ...present, mute_for: isMuted ? FOREVER : 0 },
    });
  },
  async dismissAlerts(items) {
    const latestByGroup = new Map(items.map(item => [item.groupId, item.id]));
    await Promise.all(
      [...latestByGroup].map(([notification_group_id, max_notification_id]) =>
        request({
          _: 'removeNotificationGroup',
          notification_group_id,
          max_notification_id,
        }),
      ),
    );
  },
});
