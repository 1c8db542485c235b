import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` out once, when it appears: a countdown would otherwise talk every second. */
export function useAnnouncement(text?: string) {
  const isShown = text !== undefined;
  const announce = useEffectEvent(() => {
    if (isShown) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => announce(), [isShown]);
}
