import type { RootState } from '../../types';
import { NO_SEARCH } from './searchSlice';

export const selectSearch = (state: RootState, chatId: number) =>
  state.search[chatId] ?? NO_SEARCH;
