import { SEARCH_PAGE_SIZE } from '../../../config/limits';
import type { Failure } from '../../../types/failure';
import type { SearchPage, SearchRequest } from '../../../types/message';
import { chatAction, perOpenChat } from '../../openChats';

export interface Search extends SearchPage {
  query: string;
  /** The result that is being shown. */
  index: number;
  pending?: SearchRequest;
  failure?: Failure;
}

export const NO_SEARCH: Search = { query: '', ids: [], total: 0, index: 0 };

export const searchRequested = chatAction<SearchRequest>('search/requested');
export const searchAnswered = chatAction<SearchPage>('search/answered');
export const searchFailed = chatAction<{ failure: Failure }>('search/failed');
export const resultChosen = chatAction<{ index: number }>(
  'search/resultChosen',
);
export const searchCleared = chatAction('search/cleared');

function withPage(search: Search, page: SearchPage): Search {
  const ids = [...search.ids, ...page.ids];
  // The total is a guess, and only an empty page is sure to lack a cursor.
  const isLast =
    page.total >= 0 &&
    ids.length >= page.total &&
    page.ids.length < SEARCH_PAGE_SIZE;
  const nextCursor = isLast ? undefined : page.nextCursor;
  const total = nextCursor ? Math.max(page.total, ids.length) : ids.length;
  return { ...search, ids, total, nextCursor, pending: undefined };
}

function without(search: Search, deleted: Set<number>): Search {
  const remaining = (ids: number[]) => ids.filter(id => !deleted.has(id));
  const ids = remaining(search.ids);
  const index = remaining(search.ids.slice(0, search.index)).length;
  return {
    ...search,
    ids,
    total: search.total - (search.ids.length - ids.length),
    index: Math.max(Math.min(index, ids.length - 1), 0),
  };
}

export const searchReducer = perOpenChat<Search>(
  () => NO_SEARCH,
  (search, event) =>
    event.type === 'messagesDeleted'
      ? without(search, new Set(event.ids))
      : search,
  (search, action) => {
    if (searchRequested.match(action)) {
      const pending = action.payload;
      return pending.cursor
        ? { ...search, pending, failure: undefined }
        : { ...NO_SEARCH, pending, query: pending.query };
    }
    if (searchAnswered.match(action)) return withPage(search, action.payload);
    if (searchFailed.match(action))
      return { ...search, pending: undefined, failure: action.payload.failure };
    if (resultChosen.match(action))
      return { ...search, index: action.payload.index };
    return searchCleared.match(action) ? NO_SEARCH : search;
  },
);
