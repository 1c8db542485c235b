import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centred, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

interface Props {
  picture: ReactNode;
  title: string;
  text?: string;
  action?: ReactNode;
}

const PADDING = 32;

/** Fills a screen or list that has nothing else to show. */
export function Explanation({ picture, title, text, action }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(PADDING, bottom) },
      ]}
    >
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
    ...centred,
    flexGrow: 1,
    gap: 8,
    padding: PADDING,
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
