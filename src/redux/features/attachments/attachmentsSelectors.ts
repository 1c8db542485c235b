import type { RootState } from '../../types';
import { selectChat } from '../chats/chatsSelectors';
import { selectUser } from '../peers/peersSelectors';
import { EMPTY_TRAY } from './attachmentsSlice';

export const selectTray = (state: RootState, chatId: number) =>
  state.attachments.trays[chatId] ?? EMPTY_TRAY;

/** Telegram has no polls between two people. */
export function selectTakesPolls(state: RootState, chatId: number) {
  const userId = selectChat(state, chatId)?.userId;
  return (
    !userId ||
    chatId === state.peers.ownId ||
    selectUser(state, userId)?.kind === 'bot'
  );
}
