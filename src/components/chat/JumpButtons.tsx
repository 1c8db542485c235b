import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPINNER_DELAY_MS } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useLasting } from '../../hooks/useLasting';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import {
  selectIsAwayFromLatest,
  selectWindow,
} from '../../redux/features/history/historySelectors';
import { jumpAbandoned } from '../../redux/features/history/historySlice';
import {
  returnTo,
  showLatest,
} from '../../redux/features/history/historyThunks';
import { gutter } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';
import { ChevronDown, Undo, X, type Icon } from '../icons';

/** In the corner of the history: the way back from a jump, and the way to the latest message. */
export const JumpButtons = memo(({ chatId }: { chatId: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const { isAway, isSeeking, originId, unreadCount } = useStoreSelector(
    state => {
      const window = selectWindow(state, chatId);
      const isAwayNow = selectIsAwayFromLatest(state, chatId);
      return {
        isAway: isAwayNow,
        isSeeking: Boolean(window?.seeking && window.ids.length > 0),
        originId: window?.trail.at(-1),
        unreadCount: isAwayNow ? selectChat(state, chatId)?.unreadCount : 0,
      };
    },
    shallowEqual,
  );
  const isSlow = useLasting(isSeeking, SPINNER_DELAY_MS);

  const button = (icon: Icon, label: string, onPress: () => void) => (
    <IconButton
      icon={icon}
      label={label}
      color={colors.text}
      size={icon === X ? 14 : 20}
      onPress={onPress}
      discStyle={styles.floating}
    />
  );
  return (
    <View style={styles.corner}>
      {isSlow && (
        <View>
          {button(X, t('chat.cancelJump'), () =>
            dispatch(jumpAbandoned({ chatId })),
          )}
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.icon}
            style={styles.spinner}
          />
        </View>
      )}
      {originId !== undefined &&
        button(Undo, t('chat.toWhereYouWere'), () =>
          dispatch(returnTo({ chatId, id: originId })),
        )}
      {isAway && (
        <View>
          {unreadCount ? (
            <View style={styles.count}>
              <CountBadge count={unreadCount} />
            </View>
          ) : null}
          {button(ChevronDown, t('chat.toLatest'), () =>
            dispatch(showLatest(chatId)),
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  corner: {
    position: 'absolute',
    right: gutter.chat - 2,
    bottom: gutter.chat,
    gap: 6,
    pointerEvents: 'box-none',
  },
  count: {
    alignItems: 'center',
    marginBottom: -9,
    zIndex: 1,
    pointerEvents: 'none',
  },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
