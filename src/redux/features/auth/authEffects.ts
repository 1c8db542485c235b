import type { Listen } from '../../types';
import { savePreferences } from '../settings/preferenceThunks';
import { accountLost } from './authSlice';

export const SIGNED_IN_KEY = 'v1.signedIn';

/** TDLib drops a database that it finds damaged, and asks for a phone number as if it were new. */
export const noticeLostAccount = (listen: Listen) =>
  listen({
    predicate: (_, now, before) => now.auth.step.name !== before.auth.step.name,
    effect(
      _,
      { dispatch, getState, getOriginalState, extra: { preferences } },
    ) {
      const { name } = getState().auth.step;
      const wasSignedIn = preferences.getString(SIGNED_IN_KEY) !== undefined;
      if (name === 'ready' && !wasSignedIn)
        dispatch(savePreferences(() => preferences.set(SIGNED_IN_KEY, 'yes')));
      if (!wasSignedIn || (name !== 'signingOut' && name !== 'phone')) return;
      if (name === 'phone' && getOriginalState().auth.step.name === 'starting')
        dispatch(accountLost());
      preferences.remove(SIGNED_IN_KEY);
    },
  });
