import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { moreChatsWanted } from '../../redux/features/chats/chatsSlice';
import { MIN_TOUCH_SIZE, listRow, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { CountBadge } from '../CountBadge';
import { Archive } from '../icons';
import { Touchable } from '../Touchable';

/** Above the main list, while anything is archived. */
export function ArchiveEntry({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const isEmpty = useStoreSelector(
    state => state.chats.archive.ids.length === 0,
  );
  const unread = useStoreSelector(state => state.chats.unreadInArchive);
  const isMainUnderWay = useStoreSelector(
    ({ chats: { main } }) =>
      main.ids.length > 0 || main.paging.status === 'complete',
  );
  useEffect(() => {
    if (isMainUnderWay) dispatch(moreChatsWanted('archive'));
  }, [dispatch, isMainUnderWay]);
  if (isEmpty) return null;
  return (
    <Touchable
      accessibilityHint={t('chatList.archiveHint')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Archive size={20} color={colors.muted} />
      </View>
      <Text style={styles.label}>{t('chatList.archive')}</Text>
      {unread > 0 && <CountBadge count={unread} isMuted />}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    ...listRow,
    minHeight: MIN_TOUCH_SIZE,
  },
  icon: { width: 52, alignItems: 'center' },
  label: { ...type.name, flex: 1, color: colors.muted },
}));
