import type { Message } from '../../../types/message';
import type { RootState } from '../../types';
import { selectChat } from '../chats/chatsSelectors';
import { selectMessage } from '../history/historySelectors';
import type { Reference, References } from './referencesSlice';

export const selectReferences = (
  state: RootState,
  chatId: number,
): References | undefined => state.references[chatId];

export const selectReference = (
  state: RootState,
  chatId: number,
  id: number,
): Reference =>
  selectMessage(state, chatId, id) ??
  selectReferences(state, chatId)?.byId[id] ??
  'loading';

export const ifLoaded = (reference?: Reference): Message | undefined =>
  typeof reference === 'object' ? reference : undefined;

/** Newest first. A new array each time. */
export const selectPins = (state: RootState, chatId: number) =>
  (selectReferences(state, chatId)?.pinIds ?? []).flatMap(id => {
    const message = ifLoaded(selectReference(state, chatId, id));
    return message?.isPinned ? message : [];
  });

export function selectKeyboardMessage(state: RootState, chatId: number) {
  const id = selectChat(state, chatId)?.keyboardMessageId;
  return id ? ifLoaded(selectReference(state, chatId, id)) : undefined;
}
