import type { AiSetup } from '../../../types/ai';
import { AiError } from '../../../utils/ai/failure';
import type { AppThunk, RootState } from '../../types';
import { aiAccountSet } from '../settings/settingsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';

function requireOnline(state: RootState) {
  if (!state.device.isOnline) throw new AiError('offline');
}

export const testAiSetup =
  (setup: AiSetup, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (_, getState, { ai }) => {
    requireOnline(getState());
    await ai.test(setup, signal);
  };

export const listAiModels =
  (setup: AiSetup, signal: AbortSignal): AppThunk<Promise<string[]>> =>
  async (_, getState, { ai }) => {
    requireOnline(getState());
    return ai.listModels(setup, signal);
  };

export const saveAiAccount =
  (setup: AiSetup): AppThunk<Promise<boolean>> =>
  dispatch =>
    dispatch(
      toastOnFailure(
        async ({ ai }) => dispatch(aiAccountSet(await ai.saveAccount(setup))),
        setup.key ? 'keySaved' : 'modelSaved',
      ),
    );

export const removeAiAccount = (): AppThunk<Promise<boolean>> => dispatch =>
  dispatch(
    toastOnFailure(async ({ ai }) => {
      await ai.removeAccount();
      dispatch(aiAccountSet(undefined));
    }, 'keyRemoved'),
  );
