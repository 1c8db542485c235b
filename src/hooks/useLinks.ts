import { useCallback, useState } from 'react';
import { openLink } from '../redux/features/device/deviceThunks';
import type { TextFormat } from '../types/text';
import { useStoreDispatch } from './store';

/** Opens tapped links. One whose words hide its target waits for `LinkPrompt`. */
export function useLinks() {
  const dispatch = useStoreDispatch();
  const [target, setTarget] = useState('');
  const [isAsking, setIsAsking] = useState(false);

  const follow = useCallback(
    ({ href = '', hidesHref }: TextFormat) => {
      setTarget(href);
      if (hidesHref) setIsAsking(true);
      else dispatch(openLink(href));
    },
    [dispatch],
  );

  return {
    follow,
    target,
    isAsking,
    cancel: () => setIsAsking(false),
    confirm() {
      setIsAsking(false);
      dispatch(openLink(target));
    },
  };
}

export type Links = ReturnType<typeof useLinks>;
