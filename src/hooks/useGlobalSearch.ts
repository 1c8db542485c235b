import { useDebounce } from 'use-debounce';
import {
  GLOBAL_SEARCH_DELAY_MS,
  GLOBAL_SEARCH_MIN_LENGTH,
} from '../config/limits';
import { selectIsOffline } from '../redux/features/auth/authSelectors';
import { findChats } from '../redux/features/chats/chatsThunks';
import {
  findContacts,
  searchServer,
} from '../redux/features/discovery/discoveryThunks';
import { readTypedLink } from '../utils/links';
import { countCharacters, toNameQuery } from '../utils/text';
import { useStoreSelector } from './store';
import { useChatIdentity } from './useChatIdentity';
import { useLookup } from './useLookup';

/** The device answers at once. The server is asked when typing pauses. */
export function useGlobalSearch(typed: string) {
  const link = readTypedLink(typed);
  // An invite link is a secret, not something to search for.
  const words = link ? (link.username ?? '') : toNameQuery(typed);
  const query =
    countCharacters(words) >= GLOBAL_SEARCH_MIN_LENGTH ? words : undefined;
  const [settled] = useDebounce(query, GLOBAL_SEARCH_DELAY_MS);
  const isOffline = useStoreSelector(selectIsOffline);
  const ownId = useStoreSelector(state => state.peers.ownId ?? 0);
  const savedName = useChatIdentity(ownId).name;

  const chats = useLookup(
    findChats,
    query ? { query, where: 'device' } : undefined,
  );
  const contacts = useLookup(findContacts, query);
  const server = useLookup(
    searchServer,
    query === settled && !isOffline ? query : undefined,
  );

  const ownIds = new Set([
    ...(query && savedName.toLowerCase().startsWith(query.toLowerCase())
      ? [ownId]
      : []),
    ...(chats.result ?? []),
    ...(contacts.result ?? []),
    ...(server.result?.ownIds ?? []),
  ]);
  return {
    link,
    query,
    isOffline,
    ownIds: [...ownIds],
    /** Absent until the server has answered this query. */
    publicIds: server.result?.publicIds.filter(id => !ownIds.has(id)),
    failure: server.failure,
    retry: server.retry,
  };
}

export type GlobalSearch = ReturnType<typeof useGlobalSearch>;
