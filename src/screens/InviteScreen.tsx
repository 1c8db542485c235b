import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { JoinButton } from '../components/JoinButton';
import { Masthead } from '../components/Masthead';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useEnterChat } from '../hooks/useEnterChat';
import { describeAudience } from '../i18n/describe';
import { gutter, radius, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const { link, title, about, isChannel, memberCount, needsApproval } =
    route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const enterChat = useEnterChat();
  return (
    <SettingsPage title={t('join.invitation')} header={<ConnectionBanner />}>
      <View style={styles.card}>
        <Masthead
          picture={<Avatar name={title} size={96} />}
          title={title}
          detail={describeAudience(t, isChannel, memberCount)}
        />
        {about !== '' && <Text style={styles.about}>{about}</Text>}
        <JoinButton
          chat={link}
          needsApproval={needsApproval}
          onJoined={enterChat}
        />
        {needsApproval && <Text style={styles.note}>{t('join.approval')}</Text>}
      </View>
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 14,
    margin: gutter.settings,
    padding: gutter.list,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  about: {
    ...type.message,
    marginBottom: 8,
    color: colors.text,
    textAlign: 'center',
  },
  note: { ...type.preview, color: colors.muted, textAlign: 'center' },
}));
