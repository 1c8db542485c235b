import { nanoid } from 'nanoid';
import type { NamedPalette, SavedTheme } from '../../../types/theme';
import { parseJson, textAt, valueAt } from '../../../utils/json';
import { THEME_LINK_START } from '../../../utils/links';
import { mapSlots, readTheme, uniqueName } from '../../../utils/themes/form';
import { encodeTheme } from '../../../utils/themes/payload';
import type { AppThunk } from '../../types';
import { savePreferences } from '../settings/preferenceThunks';
import { damageFound } from '../settings/settingsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import {
  selectTheme,
  selectThemes,
  themeApplied,
  themeDeleted,
  themesStored,
} from './themesSlice';

// A key for each, so that one damaged theme costs no other and is not written over.
const THEME_KEY = 'v1.theme.';
const ACTIVE_KEY = 'v1.activeTheme';

function readStored(key: string, stored = ''): SavedTheme | undefined {
  const json = parseJson(stored);
  const theme = readTheme({
    name: textAt(json, 'name'),
    colors: mapSlots(slot => textAt(json, 'colors', slot)),
  });
  const createdAt = Number(valueAt(json, 'createdAt')) || 0;
  return theme && { ...theme, id: key.slice(THEME_KEY.length), createdAt };
}

export const restoreThemes =
  (): AppThunk =>
  (dispatch, _, { preferences }) => {
    const themes = preferences
      .getAllKeys()
      .filter(key => key.startsWith(THEME_KEY))
      .flatMap(key => {
        const theme = readStored(key, preferences.getString(key));
        if (!theme) dispatch(damageFound({ area: 'theme', key }));
        return theme ?? [];
      });
    dispatch(themesStored(themes));
    dispatch(themeApplied(preferences.getString(ACTIVE_KEY) ?? ''));
  };

/** Without an id, goes back to the built-in themes. */
export const applyTheme =
  (id = ''): AppThunk =>
  dispatch => {
    dispatch(themeApplied(id));
    dispatch(
      savePreferences(preferences =>
        id ? preferences.set(ACTIVE_KEY, id) : preferences.remove(ACTIVE_KEY),
      ),
    );
  };

/** Resolves with the theme as stored, or with nothing after showing why not. */
export const saveTheme =
  (
    { name, colors }: NamedPalette,
    { id = nanoid(), applies }: { id?: string; applies: boolean },
  ): AppThunk<Promise<SavedTheme | undefined>> =>
  async (dispatch, getState) => {
    const otherNames = selectThemes(getState())
      .filter(other => other.id !== id)
      .map(other => other.name);
    const record = {
      name: uniqueName(name, otherNames),
      colors,
      createdAt: selectTheme(getState(), id)?.createdAt ?? Date.now(),
    };
    const hasWorked = await dispatch(
      savePreferences(
        preferences => {
          preferences.set(THEME_KEY + id, JSON.stringify(record));
          dispatch(themesStored([{ ...record, id }]));
          if (applies) dispatch(applyTheme(id));
        },
        applies ? 'themeApplied' : 'themeSaved',
      ),
    );
    return hasWorked ? selectTheme(getState(), id) : undefined;
  };

export const deleteTheme =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      savePreferences(preferences => {
        preferences.remove(THEME_KEY + id);
        if (getState().themes.activeId === id) dispatch(applyTheme());
        dispatch(themeDeleted(id));
      }),
    );

export const shareTheme = (theme: NamedPalette) =>
  toastOnFailure(({ device }) =>
    device.shareText(THEME_LINK_START + encodeTheme(theme)),
  );
