import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { CHAT_PAGE_SIZE, SEARCH_DELAY_MS } from '../config/limits';
import {
  selectChat,
  selectWriteBarrier,
} from '../redux/features/chats/chatsSelectors';
import { moreChatsWanted } from '../redux/features/chats/chatsSlice';
import { findChats } from '../redux/features/chats/chatsThunks';
import { findChatWith } from '../redux/features/peers/peersThunks';
import { toNameQuery } from '../utils/text';
import { useStoreDispatch, useStoreSelector } from './store';
import { useChatIdentity } from './useChatIdentity';
import { useLookup } from './useLookup';

/** The chats that the user can write in and `typed` matches, Saved Messages first. */
export function useForwardTargets(typed: string) {
  const dispatch = useStoreDispatch();
  const ownId = useStoreSelector(state => state.peers.ownId ?? 0);
  const [limit, setLimit] = useState(CHAT_PAGE_SIZE);
  const query = toNameQuery(typed);
  const [settled] = useDebounce(query, SEARCH_DELAY_MS);
  const near = useLookup(
    findChats,
    query ? { query, where: 'device' } : undefined,
  );
  const far = useLookup(
    findChats,
    query && query === settled ? { query, where: 'server' } : undefined,
  );
  const matchesSaved = useChatIdentity(ownId)
    .name.toLowerCase()
    .includes(query.toLowerCase());

  // Saved Messages is not a chat until it is asked for.
  useEffect(() => {
    dispatch(findChatWith(ownId));
  }, [dispatch, ownId]);

  const ids = useStoreSelector(state => {
    const { main, archive } = state.chats;
    const found = query
      ? [near.result ?? [], far.result ?? []]
      : [main.ids, archive.ids];
    // This runs on every change to the store, so it stops at what has been scrolled to.
    const shown = new Set<number>();
    for (const list of [matchesSaved ? [ownId] : [], ...found])
      for (const id of list) {
        if (shown.size === limit) break;
        if (selectChat(state, id) && !selectWriteBarrier(state, id))
          shown.add(id);
      }
    return [...shown];
  }, shallowEqual);

  function showMore() {
    setLimit(ids.length + CHAT_PAGE_SIZE);
    if (!query) dispatch(moreChatsWanted('main'));
  }
  return { ids, isLoading: near.isLoading, showMore };
}
