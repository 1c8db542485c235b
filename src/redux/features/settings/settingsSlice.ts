import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AiAccount, AiLanguage } from '../../../types/ai';
import type { AlertSettings } from '../../../types/alert';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface SettingsState {
  appearance: Appearance;
  alerts: AlertSettings;
  aiLanguage: AiLanguage;
  /** The assistant is on while there is one. */
  aiAccount?: AiAccount;
}

const initialState: SettingsState = {
  appearance: 'system',
  alerts: { isOn: true, showsText: true, staysConnected: false },
  aiLanguage: 'en',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    appearanceSet(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    alertSettingsSet(
      state,
      { payload }: PayloadAction<Partial<AlertSettings>>,
    ) {
      Object.assign(state.alerts, payload);
    },
    aiLanguageSet(state, { payload }: PayloadAction<AiLanguage>) {
      state.aiLanguage = payload;
    },
    aiAccountSet(state, { payload }: PayloadAction<AiAccount | undefined>) {
      state.aiAccount = payload;
    },
  },
});

export const { appearanceSet, alertSettingsSet, aiLanguageSet, aiAccountSet } =
  settingsSlice.actions;
