import { useEffect, useEffectEvent, useState } from 'react';
import type { AppThunk } from '../redux/types';
import type { Failure } from '../types/failure';
import { failureOf } from '../utils/failure';
import { useStoreDispatch } from './store';

interface Answer<Result> {
  key?: string;
  result?: Result;
  failure?: Failure;
}

/**
 * Asks whenever `question` changes, and not while it is absent. The last result
 * stands until the next one comes. TDLib does the caching.
 */
export function useLookup<Question, Result>(
  ask: (question: Question) => AppThunk<Promise<Result>>,
  question: NoInfer<Question> | undefined,
) {
  const dispatch = useStoreDispatch();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<Answer<Result>>({});
  const key =
    question === undefined ? undefined : JSON.stringify([question, tries]);
  if (key === undefined && answer.key !== undefined) setAnswer({});

  const send = useEffectEvent(() =>
    question === undefined ? undefined : dispatch(ask(question)),
  );
  useEffect(() => {
    let isCurrent = true;
    send()?.then(
      result => isCurrent && setAnswer({ key, result }),
      error => isCurrent && setAnswer({ key, failure: failureOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const isLoading = answer.key !== key;
  return {
    result: answer.result,
    failure: isLoading ? undefined : answer.failure,
    isLoading,
    retry: () => setTries(tries + 1),
  };
}
