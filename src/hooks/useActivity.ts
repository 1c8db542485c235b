import { useTranslation } from 'react-i18next';
import { isGroup, selectChat } from '../redux/features/chats/chatsSelectors';
import { selectSenderName } from '../redux/features/peers/peersSelectors';
import { useStoreSelector } from './store';

/** "typing…" or the like, while anyone in the chat is. */
export function useActivity(chatId: number) {
  const { t } = useTranslation();
  return useStoreSelector(state => {
    const chat = selectChat(state, chatId);
    const latest = chat?.activities?.at(-1);
    if (!latest) return undefined;
    const count =
      chat?.activities?.filter(each => each.kind === 'typing').length ?? 0;
    return count > 1
      ? t('activity.several', { count })
      : t(`activity.${latest.kind}`, {
          context: isGroup(chat) ? 'named' : undefined,
          name: selectSenderName(state, latest.senderId, 'firstName'),
        });
  });
}
