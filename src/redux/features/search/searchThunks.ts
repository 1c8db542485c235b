import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { SearchRequest } from '../../../types/message';
import { failureOf, withPatience } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { jumpTo } from '../history/historyThunks';
import { selectSearch } from './searchSelectors';
import {
  resultChosen,
  searchAnswered,
  searchCleared,
  searchFailed,
  searchRequested,
} from './searchSlice';

/** Loads a page of results, then shows result `index`, unless the search has moved on. */
const loadUpTo =
  (request: SearchRequest, index: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { network }) => {
    const { chatId } = request;
    dispatch(searchRequested(request));
    const outcome = await withPatience(
      network.searchMessages(request),
      ANSWER_PATIENCE_MS,
    ).then(
      page => searchAnswered({ chatId, ...page }),
      error => searchFailed({ chatId, failure: failureOf(error) }),
    );
    if (selectSearch(getState(), chatId).pending !== request) return;
    dispatch(outcome);
    if (searchAnswered.match(outcome))
      await dispatch(showResult(chatId, index));
  };

/** Results count from the newest, which is 0. */
export const showResult =
  (chatId: number, index: number): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { query, ids, nextCursor: cursor } = selectSearch(getState(), chatId);
    if (index in ids) {
      dispatch(resultChosen({ chatId, index }));
      await dispatch(jumpTo({ chatId, id: ids[index] }));
    } else if (cursor) {
      await dispatch(loadUpTo({ chatId, query, cursor }, index));
    }
  };

export const searchChat =
  (chatId: number, typed: string): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    const query = typed.trim().replace(/\s+/g, ' ');
    const search = selectSearch(getState(), chatId);
    if (query === search.query && !search.failure) return undefined;
    return query
      ? dispatch(loadUpTo({ chatId, query }, 0))
      : dispatch(searchCleared({ chatId }));
  };
