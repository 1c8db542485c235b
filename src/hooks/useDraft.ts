import { useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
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
  // Outlives the composer, for a refusal that comes after the chat was left.
  const lastTyped = useRef('');
  const save = useDebouncedCallback(
    () => dispatch(saveDraft(chatId, lastTyped.current)),
    DRAFT_SAVE_DELAY_MS,
  );

  // Leaving the chat or the app does not wait for the timer.
  useEffect(() => () => save.flush(), [save, isForeground]);

  function setText(next: string) {
    lastTyped.current = next;
    setTyped(next);
    save();
  }

  /** Clears at once, and puts the text back before any newer typing if the send is refused. */
  async function send() {
    setText('');
    // The send clears the stored draft itself.
    save.cancel();
    const failure = await dispatch(sendText(chatId, text));
    if (failure) {
      setText([text, lastTyped.current].filter(Boolean).join('\n'));
      save.flush();
    }
    return failure;
  }

  return { text, setText, send };
}
