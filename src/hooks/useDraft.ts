import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';
import { DRAFT_SAVE_DELAY_MS, TYPING_REPEAT_MS } from '../config/limits';
import { sendComposed } from '../redux/features/attachments/attachmentsThunks';
import { selectChat } from '../redux/features/chats/chatsSelectors';
import {
  reportTyping,
  saveDraft,
} from '../redux/features/history/messageThunks';
import type { Draft } from '../types/chat';
import type { MessageRef } from '../types/message';
import type { MarkedText } from '../types/text';
import { joined, retyped } from '../utils/markedText';
import { useStoreDispatch, useStoreSelector } from './store';

const EMPTY: Draft = { text: '' };

/**
 * The unsent message of a chat. It follows the stored draft, and so other
 * devices, except while it holds something that was written here.
 */
export function useDraft(chatId: number) {
  const dispatch = useStoreDispatch();
  const isForeground = useStoreSelector(state => state.device.isForeground);
  const [changed, setChanged] = useState<Draft>();
  const draft = useStoreSelector(
    state => changed ?? selectChat(state, chatId)?.draft ?? EMPTY,
  );
  // Outlives the composer, for a refusal that comes after the chat was left.
  const latest = useRef(EMPTY);

  /** Once TDLib has stored an empty draft, no echo of an older one can follow. */
  function followStoredAfter(stored: Draft) {
    if (stored === latest.current && !stored.text && !stored.replyToId)
      setChanged(undefined);
  }

  const save = useDebouncedCallback(() => {
    const saved = latest.current;
    dispatch(saveDraft(chatId, saved)).then(
      failure => failure ?? followStoredAfter(saved),
    );
  }, DRAFT_SAVE_DELAY_MS);
  const showTyping = useThrottledCallback(
    () => dispatch(reportTyping(chatId)),
    TYPING_REPEAT_MS,
    {
      trailing: false,
    },
  );

  // Leaving the chat or the app does not wait for the timer.
  useEffect(() => () => save.flush(), [save, isForeground]);

  function replace(next: Draft) {
    latest.current = next;
    setChanged(next);
    save();
  }

  /** Clears at once, and puts refused text back before any newer typing. */
  async function send() {
    const cleared = { text: '' };
    replace(cleared);
    // The send itself clears the stored draft, and ends "typing".
    save.cancel();
    showTyping.cancel();
    const refusal = await dispatch(sendComposed(chatId, draft));
    if (refusal) {
      replace({
        ...joined([refusal.unsent, latest.current], '\n'),
        replyToId: latest.current.replyToId ?? refusal.unsent.replyToId,
      });
      save.flush();
    }
    followStoredAfter(cleared);
    return refusal?.failure;
  }

  const cancelReply = () => replace({ ...draft, replyToId: undefined });
  // A sticker or a voice note answers without passing through the draft.
  const answered = useStoreSelector(state => state.attachments.answered);
  const [answeredEarlier] = useState(answered);
  const dropUsedReply = useEffectEvent((reply: MessageRef) => {
    if (reply.chatId === chatId && reply.id === draft.replyToId) cancelReply();
  });
  useEffect(() => {
    if (answered && answered !== answeredEarlier) dropUsedReply(answered);
  }, [answered, answeredEarlier]);

  const write = (written: MarkedText) =>
    replace({ ...written, replyToId: draft.replyToId });

  return {
    draft,
    send,
    write,
    type(text: string) {
      write(retyped(draft, text));
      if (text) showTyping();
    },
    addReply: (replyToId: number, text = '') =>
      replace({ ...joined([draft, { text }], '\n'), replyToId }),
    clear: () => replace({ text: '' }),
    cancelReply,
  };
}
