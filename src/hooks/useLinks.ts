import { useCallback, useState } from 'react';
import type { TextFormat } from '../types/text';
import { useOpenLink } from './useOpenLink';

/** Opens tapped links. One whose words hide its target waits for `LinkPrompt`. */
export function useLinks() {
  const open = useOpenLink();
  const [target, setTarget] = useState('');
  const [isAsking, setIsAsking] = useState(false);

  const follow = useCallback(
    ({ href = '', hidesHref }: TextFormat) => {
      setTarget(href);
      if (hidesHref) setIsAsking(true);
      else open(href);
    },
    [open],
  );

  return {
    follow,
    target,
    isAsking,
    cancel: () => setIsAsking(false),
    confirm() {
      setIsAsking(false);
      open(target);
    },
  };
}

export type Links = ReturnType<typeof useLinks>;
