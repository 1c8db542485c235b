import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Confirmation } from '../components/Confirmation';
import { LogOut, Moon, Smartphone, Sun } from '../components/icons';
import { Screen } from '../components/Screen';
import { AccountCard } from '../components/settings/AccountCard';
import { SettingsRow } from '../components/settings/SettingsRow';
import { Sheet } from '../components/Sheet';
import { TitleBar } from '../components/TitleBar';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { signOut } from '../redux/features/auth/authThunks';
import { APPEARANCES } from '../redux/features/settings/settingsSlice';
import { chooseAppearance } from '../redux/features/settings/settingsThunks';
import { gutter, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  const chosen = useStoreSelector(state => state.settings.appearance);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = () => setIsConfirming(false);
  return (
    <Screen>
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <ScrollView
        style={styles.ground}
        contentContainerStyle={[styles.groups, { paddingBottom: bottom }]}
      >
        <AccountCard />
        <View
          role="radiogroup"
          aria-label={t('appearance')}
          style={styles.group}
        >
          <Text role="heading" style={styles.groupTitle}>
            {t('appearance')}
          </Text>
          {APPEARANCES.map((appearance, index) => (
            <SettingsRow
              key={appearance}
              icon={APPEARANCE_ICONS[appearance]}
              label={t(`appearances.${appearance}`)}
              isChosen={appearance === chosen}
              hasDivider={index > 0}
              onPress={() => dispatch(chooseAppearance(appearance))}
            />
          ))}
        </View>
        <View style={styles.group}>
          <SettingsRow
            isDanger
            icon={LogOut}
            label={t('signOut')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </ScrollView>
      <Sheet isOpen={isConfirming} label={t('confirmSignOut')} onClose={cancel}>
        <Confirmation
          title={t('confirmSignOut')}
          warning={t('signOutWarning')}
          choices={[
            {
              label: t('signOut'),
              onPress: () => dispatch(signOut()).then(cancel),
            },
          ]}
          onCancel={cancel}
        />
      </Sheet>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.background },
  groups: { gap: 8 },
  group: { backgroundColor: colors.surface },
  groupTitle: {
    ...type.section,
    paddingHorizontal: gutter.settings,
    paddingTop: 16,
    paddingBottom: 4,
    color: colors.muted,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
}));
