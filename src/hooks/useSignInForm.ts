import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n/describe';
import { selectWaitEnd } from '../redux/features/auth/authSelectors';
import { submitAnswer } from '../redux/features/auth/authThunks';
import type { SignInAnswer } from '../types/auth';
import { useStoreDispatch, useStoreSelector } from './store';
import { useBusy } from './useBusy';
import { useCountdown } from './useCountdown';

/** Submits one sign-in answer. With an `objection`, shows that and sends nothing. */
export function useSignInForm(answer: SignInAnswer, objection?: string) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const retryAt = useStoreSelector(state => selectWaitEnd(state, answer));
  const mustWait = useCountdown(retryAt) > 0;
  const [isBusy, during] = useBusy();
  const [refusal, setRefusal] = useState<{ of: string; text: string }>();
  const answerKey = JSON.stringify(answer);

  async function submit() {
    if (isBusy || mustWait) return;
    setRefusal(objection ? { of: answerKey, text: objection } : undefined);
    if (objection) return;
    const failure = await during(dispatch(submitAnswer(answer)));
    if (failure && !failure.retryAt)
      setRefusal({ of: answerKey, text: describeFailure(t, failure) });
  }

  // An error belongs to the answer that caused it, and goes when that is changed.
  const refusalText = refusal?.of === answerKey ? refusal.text : undefined;
  const error = mustWait
    ? describeFailure(t, { reason: 'floodWait', retryAt })
    : refusalText;
  return { submit, isBusy, mustWait, error };
}

export type SignInForm = ReturnType<typeof useSignInForm>;
