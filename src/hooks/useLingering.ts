import { useEffect, useState } from 'react';

/** True while `condition` holds and for `ms` afterwards: time for an exit animation. */
export function useLingering(condition: boolean, ms: number) {
  const [wasTrue, setWasTrue] = useState(condition);
  if (condition && !wasTrue) setWasTrue(true);
  useEffect(() => {
    if (condition || !wasTrue) return undefined;
    const timer = setTimeout(() => setWasTrue(false), ms);
    return () => clearTimeout(timer);
  }, [condition, wasTrue, ms]);
  return wasTrue;
}
