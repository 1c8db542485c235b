import { shallowEqual } from 'react-redux';
import type { AiTask } from '../../../types/ai';
import type { MessageRef } from '../../../types/message';
import { isSameText } from '../../../utils/runs';
import type { RootState } from '../../types';
import { selectChat } from '../chats/chatsSelectors';
import { selectMessage, selectWords } from '../history/historySelectors';

export type AiAccess =
  /** No key, or no text: the assistant is not mentioned. */
  | 'absent'
  | 'protected'
  | 'selfDestructs'
  | 'offline'
  /** A secret chat: each request needs its own consent. */
  | 'onConsent'
  | 'open';

export function selectAiAccess(state: RootState, ref: MessageRef): AiAccess {
  const chat = selectChat(state, ref.chatId);
  const message = selectMessage(state, ref.chatId, ref.id);
  if (!state.settings.aiAccount || !chat || !selectWords(state, ref))
    return 'absent';
  if (message?.timer) return 'selfDestructs';
  if (message?.isProtected || chat.isProtected) return 'protected';
  if (!state.device.isOnline) return 'offline';
  return chat.type === 'secret' ? 'onConsent' : 'open';
}

/** Compares the text too, as an edit made while a chat is closed may not be announced. */
export const selectAnswer = (state: RootState, ref: MessageRef, task: AiTask) =>
  state.answers.find(
    answer =>
      answer.message.id === ref.id &&
      answer.message.chatId === ref.chatId &&
      shallowEqual(answer.task, task) &&
      isSameText(answer.source, selectWords(state, ref)),
  );
