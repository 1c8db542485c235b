import { startTransition, useDeferredValue, useEffect, useState } from 'react';
import { HISTORY_PAGE_SIZE, SCREENFUL_OF_ROWS } from '../config/limits';
import { countWhile } from '../utils/countWhile';

/**
 * Says, by index, which rows to mount now: those that the reader can see. The rest
 * follow in the background, so that they never hold up a touch or a keystroke.
 */
export function useMountedRows(
  ids: number[],
  destinationId = Infinity,
  isAtNewest = false,
) {
  const oldestMounted = useDeferredValue(ids[0], Infinity);
  const firstNeeded =
    countWhile(ids, id => id <= destinationId) - SCREENFUL_OF_ROWS;

  // A flood carries rows past the screen before they are drawn.
  const newestId = ids[ids.length - 1];
  const [caughtUpTo, setCaughtUpTo] = useState(newestId);
  const pageLater = ids.at(
    countWhile(ids, id => id <= caughtUpTo) + HISTORY_PAGE_SIZE,
  );
  const nextStop = (isAtNewest && pageLater) || newestId;
  useEffect(() => {
    startTransition(() => setCaughtUpTo(nextStop));
  }, [nextStop]);
  const lastScreen = isAtNewest ? ids.length - SCREENFUL_OF_ROWS : 0;

  return (index: number) =>
    (ids[index] >= oldestMounted || index >= firstNeeded) &&
    (ids[index] <= caughtUpTo || index >= lastScreen);
}
