import { useState } from 'react';
import { findChatWith } from '../redux/features/peers/peersThunks';
import { startSecretChat } from '../redux/features/secretChats/secretChatsThunks';
import { useStoreDispatch } from './store';
import { useEnterChat } from './useEnterChat';

/** Starts one chat at a time, and opens it. */
export function useStartChat(kind: 'private' | 'secret') {
  const open = useEnterChat();
  const dispatch = useStoreDispatch();
  const [busyUserId, setBusyUserId] = useState<number>();

  async function start(userId: number) {
    if (busyUserId) return;
    setBusyUserId(userId);
    const work = kind === 'secret' ? startSecretChat : findChatWith;
    await dispatch(work(userId, open));
    setBusyUserId(undefined);
  }

  return { start, busyUserId };
}
