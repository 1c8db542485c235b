import {
  selectChat,
  selectIsMuted,
} from '../redux/features/chats/chatsSelectors';
import {
  markChatRead,
  markChatUnread,
  moveChat,
  setBlocked,
  setMuted,
  toggleChatPin,
} from '../redux/features/chats/chatsThunks';
import { selectMembership } from '../redux/features/peers/peersSelectors';
import type { AppThunk } from '../redux/types';
import { useStoreDispatch, useStoreSelector } from './store';

export type QuickAction =
  | 'pin'
  | 'unpin'
  | 'mute'
  | 'unmute'
  | 'archive'
  | 'unarchive'
  | 'markRead'
  | 'markUnread'
  | 'unblock';
/** These ask first. */
export type GraveAction = 'report' | 'block' | 'leave' | 'end' | 'delete';

/** What can be done to a chat just now. */
export function useChatActions(chatId: number) {
  const dispatch = useStoreDispatch();
  const chat = useStoreSelector(state => selectChat(state, chatId));
  const isMuted = useStoreSelector(state => selectIsMuted(state, chat));
  const isSaved = useStoreSelector(state => state.peers.ownId === chatId);
  const standing = useStoreSelector(
    state => selectMembership(state, chatId)?.standing,
  );
  const quick: { name: QuickAction; run(): void }[] = [];
  const grave: GraveAction[] = [];
  if (!chat) return { quick, grave };

  const offer = (name: QuickAction, work: AppThunk<unknown>) =>
    quick.push({ name, run: () => dispatch(work) });
  const { userId } = chat;
  const isListed = chat.order !== '0';
  if (isListed) {
    offer(chat.isPinned ? 'unpin' : 'pin', toggleChatPin(chat));
    if (chat.unreadCount > 0 || chat.isMarkedUnread)
      offer('markRead', markChatRead(chat));
    else offer('markUnread', markChatUnread(chatId));
  }
  if (isListed && !isSaved) {
    offer(isMuted ? 'unmute' : 'mute', setMuted(chatId, !isMuted));
    if (chat.list === 'main') offer('archive', moveChat(chatId, 'archive'));
    else offer('unarchive', moveChat(chatId, 'main'));
  }
  if (userId && chat.isBlocked) offer('unblock', setBlocked(userId, false));

  if (chat.canReport || chat.canReportSpam) grave.push('report');
  if (userId && !isSaved && !chat.isBlocked) grave.push('block');
  if (chat.type === 'secret' && standing !== 'secretClosed') grave.push('end');
  if (!userId && standing !== 'notMember') grave.push('leave');
  else if (isListed) grave.push('delete');
  return { quick, grave };
}
