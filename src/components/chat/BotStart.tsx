import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import {
  selectChat,
  selectWriteBarrier,
} from '../../redux/features/chats/chatsSelectors';
import { startBot } from '../../redux/features/discovery/discoveryThunks';
import { followOwnMessage } from '../../redux/features/history/messageThunks';
import { selectUser } from '../../redux/features/peers/peersSelectors';
import { gutter } from '../../theme/tokens';
import type { ChatTarget } from '../../types/discovery';
import { Button } from '../Button';

/** Offered in a bot's chat that is empty, or that its start link opened. */
export function BotStart({ target }: { target: ChatTarget }) {
  const { chatId, startParameter } = target;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [spent, setSpent] = useState<ChatTarget>();
  const isOffered = useStoreSelector(
    state =>
      selectUser(state, chatId)?.kind === 'bot' &&
      !selectWriteBarrier(state, chatId) &&
      (startParameter !== undefined || !selectChat(state, chatId)?.lastMessage),
  );
  if (!isOffered || spent === target) return null;
  async function start() {
    setSpent(target);
    dispatch(followOwnMessage(chatId));
    if (!(await dispatch(startBot(chatId, startParameter))))
      setSpent(undefined);
  }
  return (
    <View style={styles.bar}>
      <Button label={t('join.startBot')} onPress={start} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: gutter.composer, paddingTop: gutter.composer },
});
