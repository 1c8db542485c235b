import { CHAT_PAGE_SIZE } from '../../../config/limits';
import { failureOf } from '../../../utils/failure';
import type { Listen } from '../../types';
import { CHAT_LISTS, chatPagingChanged } from './chatsSlice';

export function keepChatListsFilled(listen: Listen) {
  for (const list of CHAT_LISTS) {
    listen({
      predicate(_, { chats }) {
        const { ids, wanted, paging } = chats[list];
        return (
          ids.length < wanted && paging.status === 'idle' && !paging.failure
        );
      },
      async effect(_, { dispatch, extra: { network } }) {
        dispatch(chatPagingChanged({ list, status: 'loading' }));
        try {
          const { hasMore } = await network.loadChats(list, CHAT_PAGE_SIZE);
          dispatch(
            chatPagingChanged({ list, status: hasMore ? 'idle' : 'complete' }),
          );
        } catch (error) {
          dispatch(
            chatPagingChanged({
              list,
              status: 'idle',
              failure: failureOf(error),
            }),
          );
        }
      },
    });
  }
}
