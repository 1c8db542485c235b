import {
  memo,
  useCallback,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import {
  selectIsAwayFromLatest,
  selectMessageIds,
  selectWindow,
} from '../../redux/features/history/historySelectors';
import {
  reportVisible,
  showLatest,
} from '../../redux/features/history/historyThunks';
import { gutter } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { TextFormat } from '../../types/text';
import { IconButton } from '../IconButton';
import { ChevronDown } from '../icons';
import { HistoryStatus } from './HistoryStatus';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageRow } from './MessageRow';

export interface HistoryHandle {
  goToLatest(): void;
}

interface Props {
  ref: Ref<HistoryHandle>;
  chatId: number;
  onMenu(id: number): void;
  onLink(link: TextFormat): void;
}

const LatestButton = memo(
  ({ chatId, onPress }: { chatId: number; onPress(): void }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const isAway = useStoreSelector(state =>
      selectIsAwayFromLatest(state, chatId),
    );
    if (!isAway) return null;
    return (
      <View style={styles.corner}>
        <IconButton
          icon={ChevronDown}
          label={t('chat.toLatest')}
          color={colors.text}
          size={22}
          onPress={onPress}
          discStyle={styles.floating}
        />
      </View>
    );
  },
);

export const History = memo(({ ref, chatId, onMenu, onLink }: Props) => {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const list = useRef<MessageListHandle>(null);
  const ids = useStoreSelector(state => selectMessageIds(state, chatId));
  const hasNewer = useStoreSelector(
    state => selectWindow(state, chatId)?.hasNewer ?? false,
  );

  const goToLatest = useCallback(() => {
    dispatch(showLatest(chatId));
    list.current?.scrollToNewest();
  }, [dispatch, chatId]);
  useImperativeHandle(ref, () => ({ goToLatest }), [goToLatest]);

  const renderRow = useCallback(
    (id: number, previousId?: number) => (
      <MessageRow
        chatId={chatId}
        id={id}
        previousId={previousId}
        onMenu={onMenu}
        onLink={onLink}
      />
    ),
    [chatId, onMenu, onLink],
  );

  return (
    <View style={styles.history}>
      {ids.length === 0 ? (
        <HistoryStatus chatId={chatId} />
      ) : (
        <MessageList
          ref={list}
          ids={ids}
          renderRow={renderRow}
          followsNewest={!hasNewer}
          onVisible={range => dispatch(reportVisible(chatId, range))}
          above={<HistoryStatus chatId={chatId} />}
        />
      )}
      <LatestButton chatId={chatId} onPress={goToLatest} />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  history: { flex: 1, justifyContent: 'center' },
  corner: { position: 'absolute', right: gutter.chat - 2, bottom: gutter.chat },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
