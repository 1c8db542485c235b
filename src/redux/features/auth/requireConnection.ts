import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import { FailureError } from '../../../utils/failure';
import { pause } from '../../../utils/time';
import type { RootState } from '../../types';
import { selectIsOffline } from './authSelectors';

const RECHECK_MS = 100;

/**
 * For work that TDLib would hold until it is online, and then do once for each try.
 * While the phone has a network, a reconnection is waited for.
 */
export async function requireConnection(getState: () => RootState) {
  const deadline = Date.now() + ANSWER_PATIENCE_MS;
  while (selectIsOffline(getState())) {
    if (!getState().device.isOnline || Date.now() >= deadline)
      throw new FailureError({ reason: 'needsConnection' });
    await pause(RECHECK_MS);
  }
}
