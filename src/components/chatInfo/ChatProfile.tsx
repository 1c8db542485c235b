import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatStatus } from '../../hooks/useChatStatus';
import { useLookup } from '../../hooks/useLookup';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import {
  selectUser,
  selectUsername,
} from '../../redux/features/peers/peersSelectors';
import { fetchAbout } from '../../redux/features/peers/peersThunks';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Avatar } from '../Avatar';
import { Masthead } from '../Masthead';
import { SettingsGroup } from '../settings/SettingsGroup';

export function ChatProfile({ chatId }: { chatId: number }) {
  const { t } = useTranslation('translation', { keyPrefix: 'chatInfo' });
  const styles = useStyles();
  const identity = useChatIdentity(chatId);
  const status = useChatStatus(chatId);
  const user = useStoreSelector(state =>
    selectUser(state, selectChat(state, chatId)?.userId),
  );
  const username = useStoreSelector(state =>
    selectUsername(state, user?.id ?? chatId),
  );
  const facts = [
    [t('about'), useLookup(fetchAbout, chatId).result],
    [t('username'), username && `@${username}`],
    [t('phone'), user?.phone && formatPhoneNumber(user.phone)],
  ].filter(([, value]) => value && !identity.isSaved);
  return (
    <SettingsGroup holds="content">
      <Masthead
        picture={<Avatar {...identity} size={88} />}
        title={identity.name}
        detail={status}
      />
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
  label: { ...type.caption, color: colors.muted },
  value: { ...type.message, color: colors.text },
}));
