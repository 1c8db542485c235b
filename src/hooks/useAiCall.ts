import { useEffect, useRef, useState } from 'react';
import type { AiFailure } from '../types/ai';
import { aiFailureOf } from '../utils/ai/failure';

interface Outcome<Result> {
  isBusy?: boolean;
  result?: Result;
  failure?: AiFailure;
}

/** One call to the provider at a time. Another, a reset or unmounting cancels it. */
export function useAiCall<Result>() {
  const [outcome, setOutcome] = useState<Outcome<Result>>({});
  const current = useRef<AbortController>(undefined);
  useEffect(() => () => current.current?.abort(), []);

  async function start(work: (signal: AbortSignal) => Promise<Result>) {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    setOutcome({ isBusy: true });
    const next = await work(signal).then(
      result => ({ result }),
      error => ({ failure: aiFailureOf(error) }),
    );
    if (!signal.aborted) setOutcome(next);
  }

  function reset() {
    current.current?.abort();
    setOutcome({});
  }

  return { ...outcome, start, reset };
}
