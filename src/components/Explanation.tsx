import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

interface Props {
  picture: ReactNode;
  title: string;
  text?: string;
  action?: ReactNode;
}

/** Fills a screen or list that has nothing else to show. */
export function Explanation({ picture, title, text, action }: Props) {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {picture}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {text !== undefined && <Text style={styles.text}>{text}</Text>}
      <View style={styles.action}>{action}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
  },
  title: {
    ...type.title,
    marginTop: 8,
    color: colors.text,
    textAlign: 'center',
  },
  text: { ...type.body, color: colors.muted, textAlign: 'center' },
  action: { marginTop: 16, gap: 8 },
}));
