import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

interface Props {
  picture?: ReactNode;
  title?: string;
  detail?: string;
}

/** Names what a page is about. */
export function Masthead({ picture, title, detail }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.masthead}>
      {picture !== undefined && <View style={styles.picture}>{picture}</View>}
      {title !== undefined && (
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  masthead: { gap: 2, paddingVertical: 8 },
  picture: { alignSelf: 'center', marginBottom: 10 },
  title: { ...type.largeTitle, color: colors.text, textAlign: 'center' },
  detail: { ...type.body, color: colors.muted, textAlign: 'center' },
}));
