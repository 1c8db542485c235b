import { useCallback } from 'react';
import { sendTapped } from '../redux/features/history/messageThunks';
import { findChatWith } from '../redux/features/peers/peersThunks';
import type { TextFormat } from '../types/text';
import { useStoreDispatch } from './store';
import { useLinks, type Links } from './useLinks';
import { useOpenChat } from './useOpenChat';

/** In a chat, mentions, commands and hashtags can be tapped as well as addresses. */
export function useChatLinks(
  chatId: number,
  onHashtag: (hashtag: string) => void,
): Links {
  const dispatch = useStoreDispatch();
  const openChat = useOpenChat();
  const { follow: followAddress, ...prompt } = useLinks();
  const follow = useCallback(
    (link: TextFormat) => {
      if (link.href) followAddress(link);
      else if (link.mentions) dispatch(findChatWith(link.mentions, openChat));
      else if (link.command)
        dispatch(sendTapped(chatId, { text: link.command }));
      else if (link.hashtag) onHashtag(link.hashtag);
    },
    [chatId, dispatch, followAddress, onHashtag, openChat],
  );
  return { ...prompt, follow };
}
