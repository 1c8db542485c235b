import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { findChatWith } from '../redux/features/peers/peersThunks';
import { startSecretChat } from '../redux/features/secretChats/secretChatsThunks';
import { useStoreDispatch } from './store';

/** Starts one chat at a time, and opens it with only the chat list underneath. */
export function useStartChat(kind: 'private' | 'secret') {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const [busyUserId, setBusyUserId] = useState<number>();

  function open(chatId: number) {
    if (!navigation.isFocused()) return;
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [state.routes[0], { name: 'Chat', params: { chatId } }],
      }),
    );
  }

  async function start(userId: number) {
    if (busyUserId) return;
    setBusyUserId(userId);
    const work = kind === 'secret' ? startSecretChat : findChatWith;
    await dispatch(work(userId, open));
    setBusyUserId(undefined);
  }

  return { start, busyUserId };
}
