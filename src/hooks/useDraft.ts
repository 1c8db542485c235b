import { useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { DRAFT_SAVE_DELAY_MS } from '../config/limits';
import { selectChat } from '../redux/features/chats/chatsSelectors';
import { saveDraft, sendText } from '../redux/features/history/messageThunks';
import type { Draft } from '../types/chat';
import { useStoreDispatch, useStoreSelector } from './store';

const EMPTY: Draft = { text: '' };

const joinLines = (...parts: string[]) => parts.filter(Boolean).join('\n');

/** The unsent message of a chat. It follows the stored draft only until the user changes it. */
export function useDraft(chatId: number) {
  const dispatch = useStoreDispatch();
  const isForeground = useStoreSelector(state => state.device.isForeground);
  const [changed, setChanged] = useState<Draft>();
  const draft = useStoreSelector(
    state => changed ?? selectChat(state, chatId)?.draft ?? EMPTY,
  );
  // Outlives the composer, for a refusal that comes after the chat was left.
  const latest = useRef(EMPTY);
  const save = useDebouncedCallback(
    () => dispatch(saveDraft(chatId, latest.current)),
    DRAFT_SAVE_DELAY_MS,
  );

  // Leaving the chat or the app does not wait for the timer.
  useEffect(() => () => save.flush(), [save, isForeground]);

  function replace(next: Draft) {
    latest.current = next;
    setChanged(next);
    save();
  }

  /** Clears at once, and puts the text back before any newer typing if the send is refused. */
  async function send() {
    replace(EMPTY);
    // The send clears the stored draft itself.
    save.cancel();
    const failure = await dispatch(
      sendText(chatId, draft.text, draft.replyToId),
    );
    if (failure) {
      replace({
        text: joinLines(draft.text, latest.current.text),
        replyToId: latest.current.replyToId ?? draft.replyToId,
      });
      save.flush();
    }
    return failure;
  }

  return {
    ...draft,
    send,
    setText: (text: string) => replace({ ...draft, text }),
    addReply: (replyToId: number, text: string) =>
      replace({ text: joinLines(draft.text, text), replyToId }),
    cancelReply: () => replace({ text: draft.text }),
  };
}
