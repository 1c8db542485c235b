import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { SignInAnswer } from '../../../types/auth';
import type { Failure } from '../../../types/failure';
import { attempt, withPatience } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { eventsArrived } from '../../networkEvents';
import type { AppThunk } from '../../types';
import { toastShown } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { selectWaitEnd, waitKey } from './authSelectors';
import { countriesLoaded, phoneSubmitted, waitImposed } from './authSlice';

export const startNetwork =
  (options?: { isAfresh: boolean }): AppThunk =>
  (dispatch, _, { network }) =>
    network.start(events => dispatch(eventsArrived(events)), options);

/** An app started behind the lock screen can read its key once the user is back. */
export const retryKeychain = (): AppThunk => (dispatch, getState) => {
  const { step } = getState().auth;
  const reason = step.name === 'stopped' && step.failure.reason;
  if (reason === 'keychainUnavailable' || reason === 'databaseKeyLost')
    dispatch(startNetwork());
};

/** The next step arrives as an event; this resolves with the failure, if any. */
export const submitAnswer =
  (answer: SignInAnswer): AppThunk<Promise<Failure | undefined>> =>
  async (dispatch, getState, { network }) => {
    const retryAt = selectWaitEnd(getState(), answer);
    if (retryAt > Date.now()) return { reason: 'floodWait', retryAt };
    if (answer.to === 'phone') dispatch(phoneSubmitted(answer.phone));
    const failure = await attempt(
      withPatience(network.signIn(answer), ANSWER_PATIENCE_MS),
    );
    if (failure?.retryAt)
      dispatch(
        waitImposed({
          key: waitKey(getState(), answer),
          until: failure.retryAt,
        }),
      );
    return failure;
  };

export const loadCountries =
  (): AppThunk =>
  (dispatch, _, { network }) => {
    // Without the list, a number typed with its calling code still works.
    network.getCountries().then(countries => {
      dispatch(
        countriesLoaded(countries.sort((a, b) => a.name.localeCompare(b.name))),
      );
    }, ignore);
  };

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { network }) => {
    const failure = await attempt(network.signOut());
    // Erasing the account cuts a waiting sign-out short, which is no failure.
    if (failure && getState().auth.step.name === 'ready')
      dispatch(toastShown({ failure }));
  };

export const eraseLocally = () =>
  toastOnFailure(({ network }) => network.eraseLocally());
