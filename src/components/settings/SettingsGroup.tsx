import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  title?: string;
  /** Rows run from edge to edge; anything else is inset. */
  holds: 'rows' | 'choices' | 'content';
  children: ReactNode;
}

export function SettingsGroup({ title, holds, children }: Props) {
  const styles = useStyles();
  return (
    <View
      style={styles.group}
      {...(holds === 'choices' && { role: 'radiogroup', 'aria-label': title })}
    >
      {title !== undefined && (
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View
        style={
          holds === 'content' && [
            styles.content,
            title !== undefined && styles.titled,
          ]
        }
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { backgroundColor: colors.surface },
  title: {
    ...type.section,
    paddingHorizontal: gutter.settings,
    paddingTop: 16,
    paddingBottom: 4,
    color: colors.muted,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  content: { gap: 14, padding: gutter.settings },
  titled: { paddingTop: 8 },
}));
