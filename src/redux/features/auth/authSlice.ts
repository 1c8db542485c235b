import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthStep, Country } from '../../../types/auth';
import type { ConnectionState } from '../../../types/networkEvent';
import { eventsArrived } from '../../networkEvents';

interface AuthState {
  step: AuthStep;
  connection: ConnectionState;
  /** Digits of the number that is signing in. */
  phone: string;
  /** When each flood wait ends, by `waitKey`. */
  waits: Partial<Record<string, number>>;
  countries: Country[];
  /** It was gone at start-up, though nobody signed out. */
  hasLostAccount: boolean;
  /** The stored messages are gone, and the user has yet to be told. */
  hasLostCache: boolean;
}

const initialState: AuthState = {
  step: { name: 'starting' },
  connection: 'connecting',
  phone: '',
  waits: {},
  countries: [],
  hasLostAccount: false,
  hasLostCache: false,
};

function enterStep(state: AuthState, step: AuthStep) {
  // TDLib also "signs out" of an abandoned attempt, which deserves no screen.
  const hadAccount =
    state.step.name === 'ready' || state.step.name === 'starting';
  if (step.name === 'signingOut' && !hadAccount) return;
  state.step = step;
  if (step.name === 'ready') {
    state.phone = '';
    state.waits = {};
    state.hasLostAccount = false;
  }
}

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    phoneSubmitted(state, { payload }: PayloadAction<string>) {
      state.phone = payload;
    },
    waitImposed(
      state,
      { payload }: PayloadAction<{ key: string; until: number }>,
    ) {
      state.waits[payload.key] = payload.until;
    },
    accountLost(state) {
      state.hasLostAccount = true;
    },
    lostCacheSeen(state) {
      state.hasLostCache = false;
    },
    countriesLoaded(state, { payload }: PayloadAction<Country[]>) {
      state.countries = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(eventsArrived, (state, { payload: events }) => {
      for (const event of events) {
        if (event.type === 'authStep') enterStep(state, event.step);
        else if (event.type === 'connection') state.connection = event.state;
        else if (event.type === 'cacheDiscarded') state.hasLostCache = true;
      }
    }),
});

export const {
  phoneSubmitted,
  waitImposed,
  accountLost,
  lostCacheSeen,
  countriesLoaded,
} = authSlice.actions;
