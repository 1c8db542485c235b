import { useTranslation } from 'react-i18next';
import { selectChat } from '../redux/features/chats/chatsSelectors';
import { selectUser } from '../redux/features/peers/peersSelectors';
import { useStoreSelector } from './store';

/** How a chat appears on screen, or a user with whom there is none yet. */
export function useChatIdentity(chatId: number) {
  const { t } = useTranslation();
  const title = useStoreSelector(
    state =>
      selectChat(state, chatId)?.title ?? selectUser(state, chatId)?.fullName,
  );
  const isSaved = useStoreSelector(state => state.peers.ownId === chatId);
  return {
    peerId: chatId,
    isSaved,
    name: isSaved
      ? t('chatList.savedMessages')
      : title || t('common.deletedAccount'),
  };
}
