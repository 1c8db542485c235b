import { useTranslation } from 'react-i18next';
import {
  Bell,
  HardDrive,
  Info,
  LogOut,
  Moon,
  Palette,
  ShieldCheck,
  Smartphone,
  Sparkles,
  Sun,
} from '../components/icons';
import { AccountCard } from '../components/settings/AccountCard';
import { DangerRow } from '../components/settings/DangerRow';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { selectAlertStatus } from '../redux/features/alerts/alertsSelectors';
import { signOut } from '../redux/features/auth/authThunks';
import { APPEARANCES } from '../redux/features/settings/settingsSlice';
import { chooseAppearance } from '../redux/features/settings/settingsThunks';
import { selectActiveTheme } from '../redux/features/themes/themesSlice';
import type { ScreenProps } from '../types/navigation';
import { hostOf } from '../utils/ai/address';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { appearance: chosen, aiAccount } = useStoreSelector(
    state => state.settings,
  );
  const alertStatus = useStoreSelector(selectAlertStatus);
  const theme = useStoreSelector(selectActiveTheme);
  return (
    <SettingsPage title={t('settings.title')}>
      <AccountCard />
      <SettingsGroup holds="rows">
        <SettingsRow
          icon={Bell}
          label={t('alerts.title')}
          summary={t(`alerts.status.${alertStatus}`)}
          onPress={() => navigation.navigate('Notifications')}
        />
        <SettingsRow
          hasDivider
          icon={Palette}
          label={t('themes.title')}
          summary={theme?.name ?? t('themes.summary')}
          onPress={() => navigation.navigate('Themes')}
        />
        <SettingsRow
          hasDivider
          icon={Sparkles}
          label={t('ai.title')}
          summary={
            aiAccount
              ? t('aiSettings.on', { host: hostOf(aiAccount.baseUrl) })
              : t('aiSettings.off')
          }
          onPress={() => navigation.navigate('AiSettings')}
        />
        <SettingsRow
          hasDivider
          icon={HardDrive}
          label={t('storage.title')}
          summary={t('storage.summary')}
          onPress={() => navigation.navigate('Storage')}
        />
        <SettingsRow
          hasDivider
          icon={ShieldCheck}
          label={t('privacy.title')}
          summary={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          hasDivider
          icon={Info}
          label={t('about.title')}
          summary={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
      <SettingsGroup holds="choices" title={t('settings.appearance')}>
        {APPEARANCES.map((appearance, index) => (
          <SettingsRow
            key={appearance}
            icon={APPEARANCE_ICONS[appearance]}
            label={t(`settings.appearances.${appearance}`)}
            isChosen={!theme && appearance === chosen}
            hasDivider={index > 0}
            onPress={() => dispatch(chooseAppearance(appearance))}
          />
        ))}
      </SettingsGroup>
      <DangerRow
        icon={LogOut}
        label={t('settings.signOut')}
        question={t('settings.confirmSignOut')}
        warning={t('settings.signOutWarning')}
        onConfirm={() => dispatch(signOut())}
      />
    </SettingsPage>
  );
}
