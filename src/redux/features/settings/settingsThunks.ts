import { AI_LANGUAGES, type AiLanguage } from '../../../types/ai';
import type { AlertSettings } from '../../../types/alert';
import type { AppThunk } from '../../types';
import { applyTheme } from '../themes/themesThunks';
import {
  APPEARANCES,
  aiLanguageSet,
  alertSettingsSet,
  appearanceSet,
  type Appearance,
} from './settingsSlice';

const APPEARANCE_KEY = 'v1.appearance';
const AI_LANGUAGE_KEY = 'v1.aiLanguage';
const ALERT_KEYS: Record<keyof AlertSettings, string> = {
  isOn: 'v1.alerts',
  showsText: 'v1.alertText',
  staysConnected: 'v1.stayConnected',
};

const aiLanguageOf = (languageTag = '') =>
  AI_LANGUAGES.find(each => each === languageTag.split('-')[0]);

export const restoreSettings =
  (): AppThunk =>
  (dispatch, _, { device, preferences }) => {
    const stored = preferences.getString(APPEARANCE_KEY);
    const appearance = APPEARANCES.find(each => each === stored);
    if (appearance) dispatch(appearanceSet(appearance));

    for (const [name, key] of Object.entries(ALERT_KEYS)) {
      const choice = preferences.getString(key);
      if (choice) dispatch(alertSettingsSet({ [name]: choice === 'on' }));
    }

    const language =
      aiLanguageOf(preferences.getString(AI_LANGUAGE_KEY)) ??
      aiLanguageOf(device.locale.languageTag);
    if (language) dispatch(aiLanguageSet(language));
  };

export const chooseAppearance =
  (appearance: Appearance): AppThunk =>
  (dispatch, _, { preferences }) => {
    dispatch(appearanceSet(appearance));
    dispatch(applyTheme());
    preferences.set(APPEARANCE_KEY, appearance);
  };

export const chooseAlertSetting =
  (name: keyof AlertSettings, isOn: boolean): AppThunk =>
  (dispatch, _, { preferences }) => {
    dispatch(alertSettingsSet({ [name]: isOn }));
    preferences.set(ALERT_KEYS[name], isOn ? 'on' : 'off');
  };

export const chooseAiLanguage =
  (language: AiLanguage): AppThunk =>
  (dispatch, _, { preferences }) => {
    dispatch(aiLanguageSet(language));
    preferences.set(AI_LANGUAGE_KEY, language);
  };
