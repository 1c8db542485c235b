import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AiAccount, AiLanguage } from '../../../types/ai';
import type { AlertSettings } from '../../../types/alert';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Something stored that could not be read. The AI key is in the keychain, and has no `key`. */
export interface Damage {
  area: 'appearance' | 'alerts' | 'aiLanguage' | 'theme' | 'aiKey';
  key?: string;
}

interface SettingsState {
  appearance: Appearance;
  alerts: AlertSettings;
  aiLanguage: AiLanguage;
  /** The assistant is on while there is one. */
  aiAccount?: AiAccount;
  damage: Damage[];
}

export const DEFAULT_ALERTS: AlertSettings = {
  isOn: true,
  showsText: true,
  staysConnected: false,
};

const initialState: SettingsState = {
  appearance: 'system',
  alerts: DEFAULT_ALERTS,
  aiLanguage: 'en',
  damage: [],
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
    damageFound(state, { payload }: PayloadAction<Damage>) {
      state.damage.push(payload);
    },
    damageSeen(state) {
      state.damage = [];
    },
  },
});

export const {
  appearanceSet,
  alertSettingsSet,
  aiLanguageSet,
  aiAccountSet,
  damageFound,
  damageSeen,
} = settingsSlice.actions;
