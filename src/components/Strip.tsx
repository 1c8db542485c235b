import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { centred, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

/** A line of news under a header. */
export function Strip({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      {children}
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    ...centred,
    flexDirection: 'row',
    gap: 4,
    minHeight: 30,
    paddingHorizontal: 14,
    paddingVertical: 5,
    backgroundColor: colors.tint,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  text: {
    ...type.caption,
    flexShrink: 1,
    color: colors.text,
    textAlign: 'center',
  },
}));
