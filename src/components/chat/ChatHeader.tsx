import { useTranslation } from 'react-i18next';
import { StatusBar, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import {
  selectMembership,
  selectUser,
} from '../../redux/features/peers/peersSelectors';
import { font, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { ChevronLeft } from '../icons';

function useSubtitle(chatId: number) {
  const { t } = useTranslation();
  const chatType = useStoreSelector(state => selectChat(state, chatId)?.type);
  const user = useStoreSelector(state =>
    selectUser(state, selectChat(state, chatId)?.userId),
  );
  const count = useStoreSelector(
    state => selectMembership(state, chatId)?.memberCount,
  );
  switch (chatType) {
    case 'secret':
      return t('chatList.secret');
    case 'channel':
      return count ? t('chat.subscribers', { count }) : t('chat.channel');
    case 'group':
    case 'supergroup':
      return count ? t('chat.members', { count }) : t('chat.group');
    default:
      return user?.kind === 'bot'
        ? t('chat.bot')
        : user?.username && `@${user.username}`;
  }
}

export function ChatHeader({
  chatId,
  onBack,
}: {
  chatId: number;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isPrimaryDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const identity = useChatIdentity(chatId);
  const subtitle = useSubtitle(chatId);
  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <StatusBar barStyle={isPrimaryDark ? 'light-content' : 'dark-content'} />
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          color={colors.onPrimary}
          size={24}
          onPress={onBack}
        />
        <Avatar {...identity} size={38} isRinged />
        <View style={styles.names}>
          <Text role="heading" numberOfLines={1} style={styles.name}>
            {identity.name}
          </Text>
          {subtitle && !identity.isSaved ? (
            <Text numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.primary },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingLeft: 4,
    paddingRight: 14,
  },
  names: { flex: 1, marginLeft: 10, paddingVertical: 4 },
  name: {
    ...type.name,
    fontFamily: font.bold,
    color: colors.onPrimary,
    textAlign: 'left',
  },
  subtitle: { ...type.caption, color: colors.onPrimary },
}));
