import { useCallback, useEffect, useRef, useState } from 'react';
import { DRAFT_SAVE_DELAY_MS } from '../config/limits';
import { selectChat } from '../redux/features/chats/chatsSelectors';
import { saveDraft, sendText } from '../redux/features/history/messageThunks';
import { useStoreDispatch, useStoreSelector } from './store';

/** The unsent text of a chat. It follows the stored draft only until the user types. */
export function useDraft(chatId: number) {
  const dispatch = useStoreDispatch();
  const isForeground = useStoreSelector(state => state.device.isForeground);
  const [typed, setTyped] = useState<string>();
  const text = useStoreSelector(
    state => typed ?? selectChat(state, chatId)?.draftText ?? '',
  );
  const unsaved = useRef<string>(undefined);

  const save = useCallback(() => {
    if (unsaved.current !== undefined)
      dispatch(saveDraft(chatId, unsaved.current));
    unsaved.current = undefined;
  }, [dispatch, chatId]);

  useEffect(() => {
    unsaved.current = typed;
    const timer = setTimeout(save, DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typed, save]);

  // Leaving the chat or the app does not wait for the timer.
  useEffect(() => save, [save, isForeground]);

  /** Clears at once, and puts the text back before any newer typing if the send is refused. */
  async function send() {
    unsaved.current = undefined;
    setTyped('');
    const failure = await dispatch(sendText(chatId, text));
    if (failure) {
      setTyped(since => (since ? `${text}\n${since}` : text));
      dispatch(saveDraft(chatId, text));
    }
    return failure;
  }

  return { text, setText: setTyped, send };
}
