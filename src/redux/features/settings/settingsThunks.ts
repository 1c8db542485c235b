import type { UnknownAction } from '@reduxjs/toolkit';
import { AI_LANGUAGES, type AiLanguage } from '../../../types/ai';
import type { AlertSettings } from '../../../types/alert';
import type { AppThunk } from '../../types';
import { applyTheme, restoreThemes } from '../themes/themesThunks';
import { toastOnFailure } from '../toasts/toastsThunks';
import { savePreferences } from './preferenceThunks';
import {
  APPEARANCES,
  DEFAULT_ALERTS,
  aiLanguageSet,
  alertSettingsSet,
  appearanceSet,
  damageFound,
  damageSeen,
  type Appearance,
  type Damage,
} from './settingsSlice';

const APPEARANCE_KEY = 'v1.appearance';
const AI_LANGUAGE_KEY = 'v1.aiLanguage';
const ALERT_KEYS: Record<keyof AlertSettings, string> = {
  isOn: 'v1.alerts',
  showsText: 'v1.alertText',
  staysConnected: 'v1.stayConnected',
};

export const restoreSettings =
  (): AppThunk =>
  (dispatch, _, { device, preferences }) => {
    function read<Choice>(
      area: Damage['area'],
      key: string,
      choices: readonly Choice[],
    ) {
      const stored = preferences.getString(key);
      const choice = choices.find(each => each === stored);
      if (stored !== choice) dispatch(damageFound({ area, key }));
      return choice;
    }

    dispatch(
      appearanceSet(
        read('appearance', APPEARANCE_KEY, APPEARANCES) ?? 'system',
      ),
    );

    // A damaged choice may have been to hide the text.
    const showsText = preferences.getString(ALERT_KEYS.showsText) === undefined;
    dispatch(alertSettingsSet({ ...DEFAULT_ALERTS, showsText }));
    for (const [name, key] of Object.entries(ALERT_KEYS)) {
      const choice = read('alerts', key, ['on', 'off']);
      if (choice) dispatch(alertSettingsSet({ [name]: choice === 'on' }));
    }

    const [spoken] = device.locale.languageTag.split('-');
    const language =
      read('aiLanguage', AI_LANGUAGE_KEY, AI_LANGUAGES) ??
      AI_LANGUAGES.find(each => each === spoken);
    if (language) dispatch(aiLanguageSet(language));

    dispatch(restoreThemes());
  };

export const resetDamagedSettings = (): AppThunk => (dispatch, getState) => {
  const { damage } = getState().settings;
  dispatch(damageSeen());
  dispatch(
    toastOnFailure(async ({ ai, preferences }) => {
      for (const { key } of damage) {
        if (key) preferences.remove(key);
        else await ai.removeAccount();
      }
      dispatch(restoreSettings());
    }),
  );
};

/** A choice that cannot be stored still holds until the app closes. */
const choose =
  (change: UnknownAction, key: string, value: string): AppThunk =>
  dispatch => {
    dispatch(change);
    dispatch(savePreferences(preferences => preferences.set(key, value)));
  };

export const chooseAppearance =
  (appearance: Appearance): AppThunk =>
  dispatch => {
    dispatch(choose(appearanceSet(appearance), APPEARANCE_KEY, appearance));
    dispatch(applyTheme());
  };

export const chooseAlertSetting = (name: keyof AlertSettings, isOn: boolean) =>
  choose(
    alertSettingsSet({ [name]: isOn }),
    ALERT_KEYS[name],
    isOn ? 'on' : 'off',
  );

export const chooseAiLanguage = (language: AiLanguage) =>
  choose(aiLanguageSet(language), AI_LANGUAGE_KEY, language);
