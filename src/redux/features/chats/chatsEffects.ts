import { CHAT_PAGE_SIZE } from '../../../config/limits';
import { failureOf } from '../../../utils/failure';
import type { Listen } from '../../types';
import { chatPagingChanged } from './chatsSlice';

export const keepChatListFilled = (listen: Listen) =>
  listen({
    predicate: (_, { chats: { listed, wanted, paging } }) =>
      listed.length < wanted && paging.status === 'idle' && !paging.failure,
    async effect(_, { dispatch, extra: { network } }) {
      dispatch(chatPagingChanged({ status: 'loading' }));
      try {
        const { hasMore } = await network.loadChats(CHAT_PAGE_SIZE);
        dispatch(chatPagingChanged({ status: hasMore ? 'idle' : 'complete' }));
      } catch (error) {
        dispatch(
          chatPagingChanged({ status: 'idle', failure: failureOf(error) }),
        );
      }
    },
  });
