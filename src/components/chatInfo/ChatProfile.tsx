import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatStatus } from '../../hooks/useChatStatus';
import { useLookup } from '../../hooks/useLookup';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import { selectUser } from '../../redux/features/peers/peersSelectors';
import { fetchAbout } from '../../redux/features/peers/peersThunks';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Avatar } from '../Avatar';
import { SettingsGroup } from '../settings/SettingsGroup';

export function ChatProfile({ chatId }: { chatId: number }) {
  const { t } = useTranslation('translation', { keyPrefix: 'chatInfo' });
  const styles = useStyles();
  const identity = useChatIdentity(chatId);
  const status = useChatStatus(chatId);
  const user = useStoreSelector(state =>
    selectUser(state, selectChat(state, chatId)?.userId),
  );
  const facts = [
    [t('about'), useLookup(fetchAbout, chatId).result],
    [t('username'), user?.username && `@${user.username}`],
    [t('phone'), user?.phone && formatPhoneNumber(user.phone)],
  ].filter(([, value]) => value && !identity.isSaved);
  return (
    <SettingsGroup holds="content">
      <View style={styles.identity}>
        <Avatar {...identity} size={88} />
        <Text role="heading" style={styles.name}>
          {identity.name}
        </Text>
        {status !== undefined && <Text style={styles.status}>{status}</Text>}
      </View>
      {facts.map(([label, value]) => (
        <View key={label}>
          <Text style={styles.label}>{label}</Text>
          <Text selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </SettingsGroup>
  );
}

const useStyles = themedStyles(colors => ({
  identity: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  name: {
    ...type.largeTitle,
    marginTop: 10,
    color: colors.text,
    textAlign: 'center',
  },
  status: { ...type.body, color: colors.muted },
  label: { ...type.caption, color: colors.muted },
  value: { ...type.message, color: colors.text },
}));
