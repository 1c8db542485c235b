import type { AppThunk } from '../../types';
import { APPEARANCES, appearanceSet, type Appearance } from './settingsSlice';

const APPEARANCE_KEY = 'v1.appearance';

export const restoreSettings =
  (): AppThunk =>
  (dispatch, _, { preferences }) => {
    const stored = preferences.getString(APPEARANCE_KEY);
    const appearance = APPEARANCES.find(each => each === stored);
    if (appearance) dispatch(appearanceSet(appearance));
  };

export const chooseAppearance =
  (appearance: Appearance): AppThunk =>
  (dispatch, _, { preferences }) => {
    dispatch(appearanceSet(appearance));
    preferences.set(APPEARANCE_KEY, appearance);
  };
