import { useState } from 'react';

/** Whether work that was given to `during` is under way. */
export function useBusy() {
  const [isBusy, setIsBusy] = useState(false);
  function during<Result>(work: Promise<Result>) {
    setIsBusy(true);
    return work.finally(() => setIsBusy(false));
  }
  return [isBusy, during] as const;
}
