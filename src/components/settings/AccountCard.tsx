import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { selectOwnUser } from '../../redux/features/peers/peersSelectors';
import { MINOR_TEXT_MAX_SCALE, gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Avatar } from '../Avatar';

export function AccountCard() {
  const styles = useStyles();
  const user = useStoreSelector(selectOwnUser);
  if (!user) return null;
  return (
    <View style={styles.card}>
      <Avatar peerId={user.id} name={user.fullName} size={64} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={styles.name}>
          {user.fullName}
        </Text>
        <Text
          maxFontSizeMultiplier={MINOR_TEXT_MAX_SCALE}
          style={styles.detail}
        >
          {formatPhoneNumber(user.phone)}
        </Text>
        {user.username !== undefined && (
          <Text style={styles.detail}>@{user.username}</Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: gutter.settings,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, gap: 2 },
  name: { ...type.title, color: colors.text, textAlign: 'left' },
  detail: { ...type.preview, color: colors.muted },
}));
