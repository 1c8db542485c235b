import { useTheme } from '../theme/useTheme';

/** The colours for controls inside a bubble. */
export function useInk(isOutgoing: boolean) {
  const { colors } = useTheme();
  return isOutgoing
    ? {
        text: colors.onBubbleOut,
        link: colors.onBubbleOut,
        fill: colors.onBubbleOut,
        onFill: colors.bubbleOut,
      }
    : {
        text: colors.onBubbleIn,
        link: colors.linkIn,
        fill: colors.fillIn,
        onFill: colors.onFillIn,
      };
}

export type Ink = ReturnType<typeof useInk>;
