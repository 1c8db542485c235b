import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SavedTheme } from '../../../types/theme';

const adapter = createEntityAdapter<SavedTheme>({
  sortComparer: (a, b) => a.createdAt - b.createdAt,
});

export const themesSlice = createSlice({
  name: 'themes',
  initialState: adapter.getInitialState({ activeId: '' }),
  reducers: {
    themesStored: adapter.setMany,
    themeDeleted: adapter.removeOne,
    themeApplied(state, { payload }: PayloadAction<string>) {
      state.activeId = payload;
    },
  },
  selectors: {
    selectThemes: adapter.getSelectors().selectAll,
    selectTheme: ({ entities }, id?: string): SavedTheme | undefined =>
      entities[id ?? ''],
    /** Nothing while a built-in one is in use. */
    selectActiveTheme: ({ entities, activeId }): SavedTheme | undefined =>
      entities[activeId],
  },
});

export const { themesStored, themeDeleted, themeApplied } = themesSlice.actions;
export const { selectThemes, selectTheme, selectActiveTheme } =
  themesSlice.selectors;
