import { useState } from 'react';
import {
  listAiModels,
  saveAiAccount,
  testAiSetup,
} from '../redux/features/ai/accountThunks';
import type { AiSetup } from '../types/ai';
import { readSetupForm, type SetupEntries } from '../utils/ai/setupForm';
import { useStoreDispatch, useStoreSelector } from './store';
import { useAiCall } from './useAiCall';

const BLANK: SetupEntries = { key: '' };

export function useAiSetupForm() {
  const dispatch = useStoreDispatch();
  const saved = useStoreSelector(state => state.settings.aiAccount);
  const [entries, setEntries] = useState(BLANK);
  const [attempted, setAttempted] = useState<'save' | 'test' | 'pick'>();
  const [sheet, setSheet] = useState<'consent' | 'models'>();
  const call = useAiCall<'works' | void>();
  const { problems, ...form } = readSetupForm(entries, saved);
  const ready = Object.values(problems).some(Boolean) ? undefined : form.setup;

  function replace(next: SetupEntries) {
    call.reset();
    setAttempted(undefined);
    setEntries(next);
  }

  const withModel = ({ baseUrl }: AiSetup, model: string) => ({
    ...entries,
    models: { ...entries.models, [baseUrl]: model },
  });

  /** An address of the user's own has no default model, so its list supplies one. */
  async function completed(setup: AiSetup, signal: AbortSignal) {
    if (setup.model) return setup;
    const [model] = await dispatch(listAiModels(setup, signal));
    setEntries(withModel(setup, model));
    return { ...setup, model };
  }

  async function store(setup: AiSetup) {
    setSheet(undefined);
    if (await dispatch(saveAiAccount(setup))) replace(BLANK);
  }

  return {
    ...form,
    key: entries.key,
    problems: attempted ? problems : {},
    busyWith: call.isBusy ? attempted : undefined,
    works: ready !== undefined && call.result === 'works',
    failure: call.failure,
    sheet,
    closeSheet: () => setSheet(undefined),
    enter: (change: Partial<SetupEntries>) =>
      replace({ ...entries, ...change }),

    test() {
      setAttempted('test');
      if (!ready) return;
      call.start(async signal => {
        await dispatch(testAiSetup(await completed(ready, signal), signal));
        return 'works';
      });
    },
    save() {
      setAttempted('save');
      if (!ready) return;
      call.start(async signal => {
        await completed(ready, signal);
        setSheet('consent');
      });
    },
    consent: () => ready && store(ready),

    pickModel() {
      call.reset();
      setAttempted('pick');
      if (ready) setSheet('models');
    },
    /** For the saved key, the choice takes effect at once. */
    chooseModel(model: string) {
      setSheet(undefined);
      if (ready?.key) replace(withModel(ready, model));
      else if (ready) store({ ...ready, model });
    },
  };
}

export type AiSetupForm = ReturnType<typeof useAiSetupForm>;
