import { Text, View } from 'react-native';
import { useQuote } from '../../hooks/useQuote';
import { font, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { MessageRef } from '../../types/message';

/** Inside a bubble: the message that it answers. */
export function ReplyQuote({
  isOutgoing,
  ...original
}: MessageRef & { isOutgoing: boolean }) {
  const styles = useStyles();
  const { title, line } = useQuote(original);
  const ink = isOutgoing && styles.outgoingInk;
  return (
    <View style={[styles.quote, isOutgoing && styles.outgoing]}>
      <Text numberOfLines={1} style={[styles.title, ink]}>
        {title}
      </Text>
      <Text numberOfLines={1} style={[styles.line, ink]}>
        {line}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  quote: {
    marginTop: 2,
    marginBottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: 8,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderColor: colors.onBubbleOut,
    backgroundColor: colors.quoteOut,
  },
  title: { ...type.caption, fontFamily: font.bold, color: colors.accent },
  line: { ...type.caption, color: colors.muted },
  outgoingInk: { color: colors.onBubbleOut },
}));
