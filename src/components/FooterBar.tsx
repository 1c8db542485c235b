import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastFloor } from '../hooks/useToastFloor';
import { gutter } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

const PADDING = 12;

/** A screen's main buttons, under whatever scrolls. */
export function FooterBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onLayout={useToastFloor()}
      style={[styles.bar, { paddingBottom: bottom + PADDING }]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    gap: 8,
    paddingTop: PADDING,
    paddingHorizontal: gutter.settings,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
