import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { isGroup, selectChat } from '../../redux/features/chats/chatsSelectors';
import {
  selectMessage,
  selectWindow,
} from '../../redux/features/history/historySelectors';
import { jumpTo } from '../../redux/features/history/historyThunks';
import { selectSearch } from '../../redux/features/search/searchSelectors';
import type { RootState } from '../../redux/types';
import { gutter } from '../../theme/tokens';
import type { TextFormat } from '../../types/text';
import { MessageGuard } from '../MessageGuard';
import { BotButtons } from './BotButtons';
import { Bubble } from './Bubble';
import { MessageFooter } from './MessageFooter';
import { Reactions } from './Reactions';
import { DaySeparator, Sender, ServiceLine, UnreadDivider } from './RowLabels';

interface Props {
  chatId: number;
  id: number;
  /** The message above, which decides whether the day and sender are named. */
  previousId?: number;
  onMenu(id: number): void;
  onLink(link: TextFormat): void;
}

function selectRow(state: RootState, { chatId, id, previousId }: Props) {
  const previous = selectMessage(state, chatId, previousId);
  const search = selectSearch(state, chatId);
  return {
    message: selectMessage(state, chatId, id),
    previousDate: previous?.date,
    previousSpeaker:
      previous?.content.type === 'service' ? undefined : previous?.senderId,
    isInGroup: isGroup(selectChat(state, chatId)),
    isFirstUnread: selectWindow(state, chatId)?.firstUnreadId === id,
    query: search.ids.includes(id) ? search.query : undefined,
    isCurrentMatch: search.ids[search.index] === id,
  };
}

export const MessageRow = memo((props: Props) => {
  const { chatId, onMenu, onLink } = props;
  const dispatch = useStoreDispatch();
  const { message, previousDate, ...row } = useStoreSelector(
    state => selectRow(state, props),
    shallowEqual,
  );
  if (!message) return null;

  const { replyToId } = message;
  const showOriginal = replyToId
    ? () => dispatch(jumpTo({ chatId, id: replyToId }, { isFromQuote: true }))
    : undefined;
  const startsDay =
    previousDate === undefined || !isSameDay(previousDate, message.date);
  const namesSender =
    row.isInGroup &&
    !message.isOutgoing &&
    (startsDay ||
      row.isFirstUnread ||
      row.previousSpeaker !== message.senderId);
  return (
    <View style={message.isOutgoing ? styles.outgoing : styles.incoming}>
      {row.isFirstUnread && <UnreadDivider />}
      {startsDay && <DaySeparator date={message.date} />}
      <MessageGuard message={message}>
        {message.content.type === 'service' ? (
          <ServiceLine message={message} onPress={showOriginal} />
        ) : (
          <>
            {namesSender && <Sender senderId={message.senderId} />}
            <Bubble
              message={message}
              query={row.query}
              isCurrentMatch={row.isCurrentMatch}
              onMenu={onMenu}
              onLink={onLink}
              onQuote={showOriginal}
            />
            {message.buttons && (
              <View style={styles.buttons}>
                <BotButtons
                  message={message}
                  rows={message.buttons}
                  onLink={onLink}
                />
              </View>
            )}
            {message.reactions && <Reactions message={message} />}
            <MessageFooter message={message} />
          </>
        )}
      </MessageGuard>
    </View>
  );
});

const padded = { paddingHorizontal: gutter.chat, paddingVertical: 3 };

const styles = StyleSheet.create({
  incoming: { ...padded, alignItems: 'flex-start' },
  outgoing: { ...padded, alignItems: 'flex-end' },
  buttons: { width: '83%' },
});
