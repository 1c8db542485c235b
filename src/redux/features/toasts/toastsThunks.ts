import type { Services } from '../../../services/Services';
import { attempt } from '../../../utils/failure';
import type { AppThunk, RootState } from '../../types';
import { toastShown, type Success } from './toastsSlice';

/** For actions with no form to show an error in. Resolves with whether it worked. */
export const toastOnFailure =
  (
    work: (services: Services, getState: () => RootState) => Promise<unknown>,
    success?: Success,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    const failure = await attempt(work(services, getState));
    if (failure) dispatch(toastShown({ failure }));
    else if (success) dispatch(toastShown({ success }));
    return !failure;
  };
