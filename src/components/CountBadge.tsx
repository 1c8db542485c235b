import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { UNREAD_BADGE_MAX } from '../config/limits';
import { centred, font, radius, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

/** A count of 0 is a plain dot, for a chat that was marked unread. */
export function CountBadge({
  count,
  isMuted,
}: {
  count: number;
  isMuted?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={
        count ? t('chatList.unread', { count }) : t('chatList.markedUnread')
      }
      style={[styles.badge, isMuted && styles.muted]}
    >
      <Text style={[styles.count, isMuted && styles.mutedCount]}>
        {count > UNREAD_BADGE_MAX ? `${UNREAD_BADGE_MAX}+` : count || ''}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    ...centred,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  muted: { backgroundColor: colors.divider },
  count: {
    ...type.time,
    fontFamily: font.bold,
    fontVariant: ['tabular-nums'],
    color: colors.onPrimary,
  },
  mutedCount: { color: colors.onDivider },
}));
