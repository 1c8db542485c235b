import { useCallback, useState } from 'react';
import { selectMessage } from '../redux/features/history/historySelectors';
import { fetchAbilities } from '../redux/features/history/messageThunks';
import type { MessageAbilities } from '../types/message';
import { useStoreDispatch, useStoreSelector } from './store';

/** The chat's one menu. It closes by itself if its message goes away. */
export function useMessageMenu(chatId: number) {
  const dispatch = useStoreDispatch();
  const [target, setTarget] = useState<{
    id: number;
    abilities: MessageAbilities;
  }>();
  const [isWanted, setIsWanted] = useState(false);
  const message = useStoreSelector(state =>
    selectMessage(state, chatId, target?.id),
  );

  const open = useCallback(
    async (id: number) => {
      const abilities = await dispatch(fetchAbilities({ chatId, id }));
      setTarget(abilities && { id, abilities });
      setIsWanted(true);
    },
    [dispatch, chatId],
  );

  return {
    open,
    close: () => setIsWanted(false),
    isOpen: isWanted && message !== undefined,
    subject: message && target && { message, abilities: target.abilities },
  };
}
