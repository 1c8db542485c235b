import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { BellOff, Info, Lock } from '../components/icons';
import { Note } from '../components/Note';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { selectAlertStatus } from '../redux/features/alerts/alertsSelectors';
import {
  openAlertSettings,
  turnAlertsOn,
} from '../redux/features/alerts/alertsThunks';
import { setMutedByDefault } from '../redux/features/chats/chatsThunks';
import { chooseAlertSetting } from '../redux/features/settings/settingsThunks';
import type { MuteScope } from '../types/chat';

const SCOPES: MuteScope[] = ['people', 'groups', 'channels'];

function SettingSwitch({ name }: { name: 'showsText' | 'staysConnected' }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isOn = useStoreSelector(state => state.settings.alerts[name]);
  return (
    <SettingsRow
      hasDivider
      label={t(`alerts.${name}.label`)}
      summary={t(`alerts.${name}.summary`)}
      isOn={isOn}
      onPress={() => dispatch(chooseAlertSetting(name, !isOn))}
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'alerts' });
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(selectAlertStatus);
  const muted = useStoreSelector(state => state.chats.mutedByDefault);
  const isOn = status === 'on' || status === 'blocked';
  return (
    <SettingsPage title={t('title')}>
      {status === 'blocked' && (
        <SettingsGroup holds="content">
          <Note icon={BellOff} tone="danger">
            {t('blocked')}
          </Note>
          <Button
            kind="quiet"
            label={t('openSettings')}
            onPress={() => dispatch(openAlertSettings())}
          />
        </SettingsGroup>
      )}
      <SettingsGroup holds="rows" title={t('thisDevice')}>
        <SettingsRow
          label={t('isOn')}
          isOn={isOn}
          onPress={() =>
            dispatch(isOn ? chooseAlertSetting('isOn', false) : turnAlertsOn())
          }
        />
        {isOn && <SettingSwitch name="showsText" />}
        {isOn && Platform.OS !== 'ios' && (
          <SettingSwitch name="staysConnected" />
        )}
      </SettingsGroup>
      <SettingsGroup holds="content">
        {Platform.OS !== 'android' && <Note icon={Info}>{t('onIos')}</Note>}
        <Note icon={Lock}>{t('ofSecretChats')}</Note>
      </SettingsGroup>
      <SettingsGroup holds="rows" title={t('allDevices')}>
        {SCOPES.map((scope, index) => (
          <SettingsRow
            key={scope}
            label={t(`scope.${scope}`)}
            isOn={!muted[scope]}
            hasDivider={index > 0}
            onPress={() => dispatch(setMutedByDefault(scope, !muted[scope]))}
          />
        ))}
      </SettingsGroup>
    </SettingsPage>
  );
}
