import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Avatar } from '../components/Avatar';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { JoinButton } from '../components/JoinButton';
import { Masthead } from '../components/Masthead';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useEnterChat } from '../hooks/useEnterChat';
import { describeAudience } from '../i18n/describe';
import { type } from '../theme/tokens';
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
      <SettingsGroup holds="content">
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
      </SettingsGroup>
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  about: {
    ...type.message,
    marginBottom: 8,
    color: colors.text,
    textAlign: 'center',
  },
  note: { ...type.preview, color: colors.muted, textAlign: 'center' },
}));
