import type { Services } from '../../../services/Services';
import { attempt } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { toastShown, type Success } from './toastsSlice';

/** For actions with no form to show an error in. Resolves with whether it worked. */
export const toastOnFailure =
  (
    work: (services: Services) => Promise<unknown>,
    success?: Success,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _, services) => {
    const failure = await attempt(work(services));
    if (failure) dispatch(toastShown({ failure }));
    else if (success) dispatch(toastShown({ success }));
    return !failure;
  };
