import { useEffect, useState } from 'react';
import { FLASH_MS } from '../config/limits';
import type { Destination } from '../types/message';

/** A jump to a message, for as long as that message should flash. */
export function useFlash(destination?: Destination) {
  const [spent, setSpent] = useState<Destination>();
  const flash =
    destination?.kind === 'message' && destination !== spent
      ? destination
      : undefined;
  useEffect(() => {
    if (!flash) return undefined;
    const timer = setTimeout(() => setSpent(flash), FLASH_MS);
    return () => clearTimeout(timer);
  }, [flash]);
  return flash;
}
