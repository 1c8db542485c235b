import type { Preferences } from '../../../services/Services';
import { FailureError } from '../../../utils/failure';
import type { Success } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';

/** `write` runs at once. Resolves with whether it worked. */
export const savePreferences = (
  write: (preferences: Preferences) => void,
  success?: Success,
) =>
  toastOnFailure(async ({ preferences }) => {
    try {
      write(preferences);
    } catch {
      throw new FailureError({ reason: 'notSaved' });
    }
  }, success);
