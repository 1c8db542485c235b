import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { describeContent } from '../../i18n/describe';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { oneLine } from '../../utils/text';

/** In a sheet: the message that it is about. */
export function MessageExcerpt({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text numberOfLines={2} style={styles.text}>
        {oneLine(describeContent(t, message.content))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    paddingLeft: 10,
    paddingVertical: 2,
    borderLeftWidth: 3,
    borderColor: colors.icon,
  },
  text: { ...type.body, color: colors.muted },
}));
