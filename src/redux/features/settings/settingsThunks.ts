import { AI_LANGUAGES, type AiLanguage } from '../../../types/ai';
import type { AppThunk } from '../../types';
import {
  APPEARANCES,
  aiLanguageSet,
  appearanceSet,
  type Appearance,
} from './settingsSlice';

const APPEARANCE_KEY = 'v1.appearance';
const AI_LANGUAGE_KEY = 'v1.aiLanguage';

const aiLanguageOf = (languageTag = '') =>
  AI_LANGUAGES.find(each => each === languageTag.split('-')[0]);

export const restoreSettings =
  (): AppThunk =>
  (dispatch, _, { device, preferences }) => {
    const stored = preferences.getString(APPEARANCE_KEY);
    const appearance = APPEARANCES.find(each => each === stored);
    if (appearance) dispatch(appearanceSet(appearance));

    const language =
      aiLanguageOf(preferences.getString(AI_LANGUAGE_KEY)) ??
      aiLanguageOf(device.locale.languageTag);
    if (language) dispatch(aiLanguageSet(language));
  };

export const chooseAppearance =
  (appearance: Appearance): AppThunk =>
  (dispatch, _, { preferences }) => {
    dispatch(appearanceSet(appearance));
    preferences.set(APPEARANCE_KEY, appearance);
  };

export const chooseAiLanguage =
  (language: AiLanguage): AppThunk =>
  (dispatch, _, { preferences }) => {
    dispatch(aiLanguageSet(language));
    preferences.set(AI_LANGUAGE_KEY, language);
  };
