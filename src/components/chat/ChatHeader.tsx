import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatStatus } from '../../hooks/useChatStatus';
import { selectIsSecret } from '../../redux/features/chats/chatsSelectors';
import { font, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Lock, Search } from '../icons';
import { TimerButton } from '../secretChat/TimerButton';
import { Touchable } from '../Touchable';
import { HeaderBar } from './HeaderBar';

interface Props {
  chatId: number;
  onBack(): void;
  onInfo(): void;
  onSearch(): void;
}

export function ChatHeader({ chatId, onBack, onInfo, onSearch }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const identity = useChatIdentity(chatId);
  const status = useChatStatus(chatId);
  const isSecret = useStoreSelector(state => selectIsSecret(state, chatId));
  return (
    <HeaderBar backLabel={t('common.back')} onBack={onBack}>
      <Touchable
        accessibilityHint={t('chatInfo.hint')}
        onPress={onInfo}
        style={styles.identity}
      >
        <Avatar {...identity} size={38} isRinged />
        <View style={styles.names}>
          <View style={styles.title}>
            {isSecret && (
              <View>
                <Lock size={13} strokeWidth={2.5} color={colors.onPrimary} />
              </View>
            )}
            <Text role="heading" numberOfLines={1} style={styles.name}>
              {identity.name}
            </Text>
          </View>
          {status !== undefined && (
            <Text numberOfLines={1} style={styles.status}>
              {status}
            </Text>
          )}
        </View>
      </Touchable>
      {isSecret && <TimerButton chatId={chatId} />}
      <IconButton
        icon={Search}
        label={t('search.open')}
        color={colors.onPrimary}
        size={20}
        onPress={onSearch}
      />
    </HeaderBar>
  );
}

const useStyles = themedStyles(colors => ({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
  },
  names: { flex: 1, marginLeft: 10, paddingVertical: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: {
    ...type.name,
    flexShrink: 1,
    fontFamily: font.bold,
    color: colors.onPrimary,
    textAlign: 'left',
  },
  status: { ...type.caption, color: colors.onPrimary },
}));
