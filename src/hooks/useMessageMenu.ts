import { useCallback, useState } from 'react';
import { selectMessage } from '../redux/features/history/historySelectors';
import { fetchAbilities } from '../redux/features/history/messageThunks';
import type { AiAction } from '../types/ai';
import type { MessageAbilities } from '../types/message';
import { wordsIn } from '../utils/runs';
import { useStoreDispatch, useStoreSelector } from './store';

/** The chat's one menu. It closes by itself if its message goes away. */
export function useMessageMenu(chatId: number) {
  const dispatch = useStoreDispatch();
  const [target, setTarget] = useState<{
    id: number;
    abilities: MessageAbilities;
  }>();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<AiAction | 'forward'>();
  const message = useStoreSelector(state =>
    selectMessage(state, chatId, target?.id),
  );
  // Or the sheet would come back, and ask again, if the message or its text did.
  if (target && !message) setTarget(undefined);
  if (step && step !== 'forward' && !wordsIn(message?.content))
    setStep(undefined);

  const open = useCallback(
    async (id: number) => {
      const abilities = await dispatch(fetchAbilities({ chatId, id }));
      setTarget(abilities && { id, abilities });
      setStep(undefined);
      setIsOpen(true);
    },
    [dispatch, chatId],
  );

  return {
    open,
    step,
    goTo: setStep,
    close: () => setIsOpen(false),
    /** While a sheet fades, nothing behind it can take the focus. */
    vanish: () => setTarget(undefined),
    isOpen,
    subject: message && target && { message, abilities: target.abilities },
  };
}

export type MessageMenuState = ReturnType<typeof useMessageMenu>;
